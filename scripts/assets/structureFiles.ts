import { randomUUID } from 'node:crypto';

import { mapValues } from 'es-toolkit';

import { buildTemplatePlan, type StructureTemplate } from '@/core/catalog/structures/structureTemplate';
import { STRUCTURE_TEMPLATES } from '@/core/catalog/structures/structureTemplates';
import { DEFAULT_ROOF_STYLES } from '@/core/mod/structure/createStructure';
import type { Bitmap } from '@/core/paint/bitmap';
import { downsampleBitmap } from '@/core/paint/resizeBitmap';
import { renderStructureThumbnail } from '@/core/thumbnail/structureThumbnail';

import { createImageSet, type GeneratedFile } from './generatedFile';

const TEMPLATE_IMAGE_SIZE_PX = 480;
const THEME_IMAGE_SIZE_PX = 288;
const SUPERSAMPLING_FACTOR = 2;

const THEME_SAMPLE_GRID = `
    #######
    #.....#
    W.....W
    #.....#
    #W#D#W#
`;

export function createStructureFiles(): GeneratedFile[] {
    const templateBitmaps = mapValues(STRUCTURE_TEMPLATES, (template) =>
        renderTemplate(template, TEMPLATE_IMAGE_SIZE_PX),
    );
    const themeBitmaps = mapValues(DEFAULT_ROOF_STYLES, (roofStyle, theme) =>
        renderTemplate({ theme, roofStyle, floorGrids: [THEME_SAMPLE_GRID], legend: {} }, THEME_IMAGE_SIZE_PX),
    );
    return [...createImageSet('structure', templateBitmaps), ...createImageSet('theme', themeBitmaps)];
}

function renderTemplate(template: StructureTemplate, sizePx: number): Bitmap {
    const image = renderStructureThumbnail(buildTemplatePlan(template, randomUUID), sizePx * SUPERSAMPLING_FACTOR);
    return downsampleBitmap(image, SUPERSAMPLING_FACTOR);
}
