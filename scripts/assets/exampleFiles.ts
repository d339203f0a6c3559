import { createBundleTextureLoader } from '@/core/backup/backupFormat';
import { EXAMPLE_IDS, type ExampleId } from '@/core/catalog/examples/exampleIds';
import { isItem } from '@/core/mod/item/isItem';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';
import { downsampleBitmap } from '@/core/paint/resizeBitmap';
import { renderElementThumbnail } from '@/core/thumbnail/elementThumbnail';
import { createExampleSample } from '@/dev/samples/exampleSamples';

import { createImageSet, type GeneratedFile } from './generatedFile';
import { SUPERSAMPLING_FACTOR } from './renderArt';

const COVER_WIDTH_PX = 600;
const COVER_HEIGHT_PX = 400;

const MODEL_SIZE_PX = 336;
// A sprite fills its square, while a model leaves a margin.
const SPRITE_SIZE_PX = 224;

/** The centres of the first two elements of an example. */
const ELEMENT_CENTERS = [
    { x: 192, y: 200 },
    { x: 452, y: 220 },
];

export async function createExampleFiles(): Promise<GeneratedFile[]> {
    const covers = await Promise.all(EXAMPLE_IDS.map(async (id) => [id, await renderCover(id)] as const));
    return createImageSet('example', Object.fromEntries(covers));
}

async function renderCover(exampleId: ExampleId): Promise<Bitmap> {
    const sample = createExampleSample(exampleId);
    const loadTexture = createBundleTextureLoader(sample);
    const cover = createBitmap(COVER_WIDTH_PX, COVER_HEIGHT_PX);
    for (const [index, { x, y }] of ELEMENT_CENTERS.entries()) {
        const element = sample.mod.elements[index];
        const sizePx = isItem(element) ? SPRITE_SIZE_PX : MODEL_SIZE_PX;
        const image = await renderElementThumbnail(element, loadTexture, sizePx * SUPERSAMPLING_FACTOR);
        drawBitmap(cover, downsampleBitmap(image, SUPERSAMPLING_FACTOR), x - sizePx / 2, y - sizePx / 2);
    }
    return cover;
}
