import { randomUUID } from 'node:crypto';

import { mapValues } from 'es-toolkit';

import { buildTemplatePlan, type StructureTemplate } from '@/core/catalog/structures/structureTemplate';
import { STRUCTURE_TEMPLATES } from '@/core/catalog/structures/structureTemplates';
import { DEFAULT_ROOF_STYLES } from '@/core/mod/structure/createStructure';
import type { Bitmap } from '@/core/paint/bitmap';
import { downsampleBitmap } from '@/core/paint/resizeBitmap';
import { renderStructureThumbnail } from '@/core/thumbnail/structureThumbnail';

import { createImageSet, type GeneratedFile } from './generatedFile';
import { SUPERSAMPLING_FACTOR } from './renderArt';

const TEMPLATE_IMAGE_SIZE_PX = 480;
const THEME_IMAGE_SIZE_PX = 288;

const THEME_SAMPLE_GRID = `
    #######
    #.....#
    W.....W
    #.....#
    #W#D#W#
`;

export async function createStructureFiles(): Promise<GeneratedFile[]> {
    const themeSamples = mapValues(DEFAULT_ROOF_STYLES, (roofStyle, theme) => ({
        theme,
        roofStyle,
        floorGrids: [THEME_SAMPLE_GRID],
        legend: {},
    }));
    return [
        ...createImageSet('structure', await renderTemplates(STRUCTURE_TEMPLATES, TEMPLATE_IMAGE_SIZE_PX)),
        ...createImageSet('theme', await renderTemplates(themeSamples, THEME_IMAGE_SIZE_PX)),
    ];
}

async function renderTemplates(
    templates: Record<string, StructureTemplate>,
    sizePx: number,
): Promise<Record<string, Bitmap>> {
    const bitmaps: Record<string, Bitmap> = {};
    for (const [name, template] of Object.entries(templates)) {
        const plan = buildTemplatePlan(template, randomUUID);
        const image = await renderStructureThumbnail(plan, sizePx * SUPERSAMPLING_FACTOR);
        bitmaps[name] = downsampleBitmap(image, SUPERSAMPLING_FACTOR);
    }
    return bitmaps;
}
