import type { ModElement } from '@/core/mod/elementSchema';

/** One tile of the Create tab. */
export type ElementCategory =
    | 'mob'
    | 'creature'
    | 'weapon'
    | 'armor'
    | 'questItem'
    | 'food'
    | 'block'
    | 'mechanic'
    | 'structure'
    | 'customStructure';

/** The background of tiles, thumbnails and rendered pack icons, from top to bottom. */
export const CATEGORY_GRADIENTS: Record<ElementCategory, [string, string]> = {
    mob: ['#2E9E5B', '#14532D'],
    creature: ['#7C4DDB', '#3B1F7A'],
    weapon: ['#D9542B', '#6E2410'],
    armor: ['#2B86C9', '#123E63'],
    questItem: ['#B043B8', '#53195A'],
    food: ['#C98318', '#63400A'],
    block: ['#1F9A94', '#0D4745'],
    mechanic: ['#C93659', '#5E1428'],
    structure: ['#5865C9', '#252C66'],
    customStructure: ['#7E9A26', '#39470F'],
};

export function getElementCategory({ kind }: ModElement): ElementCategory {
    return kind === 'tool' || kind === 'shield' ? 'weapon' : kind;
}
