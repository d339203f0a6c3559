import { cloneDeep } from 'es-toolkit/object/cloneDeep';

import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import type { BodyPlan, MobBase } from '@/core/catalog/mobs/mobBase';
import { isMobBaseId, MOB_BASES, type MobBaseId } from '@/core/catalog/mobs/mobBases';
import type { EditContext } from '@/core/mod/modEdit';
import { createVanillaReference } from '@/core/mod/reference';

import { createDefaultSkin } from './createDefaultSkin';
import type { Mob, MobSettings } from './mobSchema';

export const DEFAULT_MOB_SETTINGS: MobSettings = {
    healthHearts: 10,
    attackDamage: 3,
    speedBps: 3,
    scale: 1,
    behavior: 'neutral',
    tameItem: createVanillaReference('bone'),
    attackStyle: 'melee',
    explosionBreaksBlocks: false,
    canFly: false,
    locomotion: 'walk',
    isRideable: false,
    burnsInDaylight: false,
    isFireImmune: false,
    soundSetId: null,
    spawnsNaturally: false,
    spawnBiomes: ['plains', 'forest'],
    spawnTime: 'day',
    spawnRarity: 'uncommon',
    drops: [],
};

export function createMob(baseId: MobBaseId, { generateId, translate }: EditContext): Mob {
    const base = MOB_BASES[baseId];
    return createMobFromArt(
        { ...base, settings: { soundSetId: baseId, ...base.settings } },
        { id: generateId(), baseId, displayName: translate(`mob.${baseId}.name`) },
    );
}

/** Creates a mob with its own copy of the model, so that a later change to `art` cannot scramble its skin. */
export function createMobFromArt(art: BodyPlan | MobBase, identity: Pick<Mob, 'id' | 'baseId' | 'displayName'>): Mob {
    return {
        ...cloneDeep({ ...DEFAULT_MOB_SETTINGS, ...art.settings }),
        ...identity,
        kind: 'mob',
        exportedName: null,
        model: buildBaseModel(art),
        skin: null,
    };
}

export function applyDefaultSkin(mob: Mob, { addTexture }: EditContext): void {
    mob.skin = addTexture(createDefaultSkin(mob));
}

/** Replaces the body, size and sounds and keeps the other settings. A painted mob gets the new default skin. */
export function changeMobBase(mob: Mob, baseId: MobBaseId, context: EditContext): void {
    const { kind, displayName, model, scale, soundSetId } = createMob(baseId, context);
    const hasDefaultName = isMobBaseId(mob.baseId) && mob.displayName === context.translate(`mob.${mob.baseId}.name`);
    if (hasDefaultName) mob.displayName = displayName;
    Object.assign(mob, { kind, baseId, model, scale, soundSetId });
    if (mob.skin) applyDefaultSkin(mob, context);
}
