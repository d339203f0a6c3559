import { createVanillaDrop } from '@/core/catalog/mobs/mobBase';
import { MOB_BASE_IDS } from '@/core/catalog/mobs/mobBases';
import type { RecolorPreset } from '@/core/paint/recolor';

import { createTexturedMob } from './createTexturedMob';
import { HEALTH_HEARTS_RANGE, SCALE_RANGE, type Mob, type MobSettings } from './mobSchema';
import type { EditContext } from '../modEdit';
import { snapToRange } from '../numberRange';

type MobVariant = {
    preset: RecolorPreset;
    /** Multiplies the health of the base. */
    healthFactor: number;
    /** Multiplies the size of the base. */
    scaleFactor: number;
    dropItemName: string;
    settings: Partial<MobSettings>;
};

const MOB_VARIANTS = [
    {
        preset: 'fire',
        healthFactor: 1.5,
        scaleFactor: 1,
        dropItemName: 'blaze_powder',
        settings: { behavior: 'neutral', attackStyle: 'fireball', attackDamage: 5, isFireImmune: true },
    },
    {
        preset: 'ice',
        healthFactor: 1.5,
        scaleFactor: 1,
        dropItemName: 'snowball',
        settings: { behavior: 'neutral', attackStyle: 'snowball', attackDamage: 3 },
    },
    {
        preset: 'gold',
        healthFactor: 1,
        scaleFactor: 1,
        dropItemName: 'gold_ingot',
        settings: { behavior: 'peaceful', speedBps: 7 },
    },
    {
        preset: 'shadow',
        healthFactor: 1,
        scaleFactor: 1.2,
        dropItemName: 'ender_pearl',
        settings: { behavior: 'hostile', attackDamage: 4, speedBps: 4 },
    },
    {
        preset: 'toxic',
        healthFactor: 1.5,
        scaleFactor: 1.2,
        dropItemName: 'slime_ball',
        settings: { behavior: 'hostile', attackDamage: 3, speedBps: 2 },
    },
    {
        preset: 'candy',
        healthFactor: 1,
        scaleFactor: 0.7,
        dropItemName: 'sugar',
        settings: { behavior: 'peaceful', speedBps: 5 },
    },
    {
        preset: 'galaxy',
        healthFactor: 2,
        scaleFactor: 1,
        dropItemName: 'amethyst_shard',
        settings: { canFly: true, speedBps: 5 },
    },
    { preset: 'ruby', healthFactor: 2, scaleFactor: 1.2, dropItemName: 'redstone', settings: { isFireImmune: true } },
    {
        preset: 'cookie',
        healthFactor: 0.5,
        scaleFactor: 0.7,
        dropItemName: 'cookie',
        settings: { behavior: 'peaceful' },
    },
    {
        preset: 'steel',
        healthFactor: 3,
        scaleFactor: 1.5,
        dropItemName: 'iron_ingot',
        settings: { behavior: 'neutral', attackDamage: 8, speedBps: 2 },
    },
] satisfies MobVariant[];

/** Creates a random base in a random colour, with a name and stats that fit it. `getRandom` returns a value in [0, 1). */
export function generateRandomMob(context: EditContext, getRandom: () => number): Mob {
    const baseId = MOB_BASE_IDS[Math.floor(getRandom() * MOB_BASE_IDS.length)];
    const variant = MOB_VARIANTS[Math.floor(getRandom() * MOB_VARIANTS.length)];
    const mob = createTexturedMob(baseId, context, variant.preset);
    const settings: Partial<MobSettings> = variant.settings;
    return {
        ...mob,
        ...settings,
        displayName: context.translate(`randomMob.name.${variant.preset}`, { baseName: mob.displayName }),
        healthHearts: snapToRange(mob.healthHearts * variant.healthFactor, HEALTH_HEARTS_RANGE),
        scale: snapToRange(mob.scale * variant.scaleFactor, SCALE_RANGE),
        // A new world starts in the morning.
        burnsInDaylight: false,
        drops: [createVanillaDrop(variant.dropItemName, 1, 3)],
    };
}
