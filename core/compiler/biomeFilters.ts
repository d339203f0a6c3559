import type { Biome } from '@/core/mod/mob/mobSchema';

export const BIOME_FILTERS: Record<Biome, object> = {
    plains: createTagFilter('plains'),
    // Every taiga also has the tag `forest`, and the flower forest lacks it.
    forest: {
        any_of: [
            { all_of: [createTagFilter('forest'), createTagFilter('taiga', '!=')] },
            createTagFilter('flower_forest'),
        ],
    },
    taiga: createTagFilter('taiga'),
    jungle: createTagFilter('jungle'),
    desert: createTagFilter('desert'),
    savanna: createTagFilter('savanna'),
    swamp: { any_of: [createTagFilter('swamp'), createTagFilter('mangrove_swamp')] },
    badlands: createTagFilter('mesa'),
    snow: createTagFilter('frozen'),
    mountains: { any_of: [createTagFilter('mountains'), createTagFilter('extreme_hills')] },
    beach: createTagFilter('beach'),
    river: createTagFilter('river'),
    ocean: createTagFilter('ocean'),
    // An ordinary cave belongs to the biome above it; the tag `caves` marks only a few special ones.
    caves: createTagFilter('overworld'),
    cherryGrove: createTagFilter('cherry_grove'),
    nether: createTagFilter('nether'),
    end: createTagFilter('the_end'),
};

function createTagFilter(tag: string, operator: '==' | '!=' = '=='): object {
    return { test: 'has_biome_tag', operator, value: tag };
}
