import { mapValues } from 'es-toolkit';

import { BODY_PLANS } from '@/core/catalog/mobs/creaturePlans';
import { createPartTypeArt } from '@/core/catalog/mobs/partTypeArt';
import { PART_TYPES } from '@/core/model/modelSchema';

import { createImageSet, type GeneratedFile } from './generatedFile';
import { renderModelArt } from './renderArt';

const IMAGE_SIZE_PX = 240;

export function createCreatureFiles(): GeneratedFile[] {
    const planBitmaps = mapValues(BODY_PLANS, (plan) => renderModelArt(plan, IMAGE_SIZE_PX));
    const partBitmaps = Object.fromEntries(
        PART_TYPES.map((type) => [type, renderModelArt(createPartTypeArt(type), IMAGE_SIZE_PX)]),
    );
    return [...createImageSet('plan', planBitmaps), ...createImageSet('part', partBitmaps)];
}
