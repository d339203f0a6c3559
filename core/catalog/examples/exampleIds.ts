import type { ElementCategory } from '@/core/thumbnail/elementCategory';

// The Create tab loads this module at start-up, so it must not import the examples' content.
export const EXAMPLE_IDS = [
    'dragonRider',
    'hauntedTower',
    'petPicnic',
    'nightSiege',
    'crystalQuest',
    'wizardsKit',
] as const;

export type ExampleId = (typeof EXAMPLE_IDS)[number];

/** Selects the gradient behind each cover picture. */
export const EXAMPLE_CATEGORIES: Record<ExampleId, ElementCategory> = {
    dragonRider: 'weapon',
    hauntedTower: 'mechanic',
    petPicnic: 'mob',
    nightSiege: 'structure',
    crystalQuest: 'block',
    wizardsKit: 'creature',
};
