import { dragonBase } from './bases/dragon';
import { foxBase } from './bases/fox';
import { pigBase } from './bases/pig';
import { wolfBase } from './bases/wolf';
import { zombieBase } from './bases/zombie';

/** Every base, in the order of the picker. Mods store these ids, so an id never changes. */
export const MOB_BASES = {
    zombie: zombieBase,
    dragon: dragonBase,
    wolf: wolfBase,
    fox: foxBase,
    pig: pigBase,
};

export type MobBaseId = keyof typeof MOB_BASES;

export const MOB_BASE_IDS = Object.keys(MOB_BASES).filter(isMobBaseId);

export function isMobBaseId(id: string | null): id is MobBaseId {
    return id !== null && Object.hasOwn(MOB_BASES, id);
}
