import { attempt } from 'es-toolkit/util/attempt';

import type { Model } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { getAlpha, setAlpha, TRANSPARENT } from '@/core/paint/color';
import { decodePng } from '@/core/paint/png';
import { hasPngSignature } from '@/core/paint/pngChunks';
import { readPngHeader, type PngHeader } from '@/core/paint/pngHeader';
import type { MessageValues } from '@/core/text/message';

import { fitBitmap } from './fitBitmap';
import { applyPlayerSkin, hasPlayerSkinSize, isHumanoidModel } from './playerSkin';

type ImageFile = { byteCount: number; readBytes: () => Promise<Uint8Array> };
type ImportTarget = { bitmap: Bitmap; model: Model | null; allowsPartialAlpha: boolean };
type ImageLayout = 'playerSkin' | 'texture';
type RefusalCause = 'fileTooLarge' | 'imageTooLarge' | 'notPng' | 'damaged' | 'wrongSkinSize' | 'wrongHumanoidSize';

export type ImportCandidate = { layout: ImageLayout; bitmap: Bitmap };

type ImportResult =
    /** There are two candidates when the size fits both a player skin and the model's own layout. */
    | { status: 'converted'; candidates: ImportCandidate[] }
    | { status: 'refused'; cause: RefusalCause; values?: MessageValues };

const MAX_FILE_SIZE_MB = 5;
const MAX_IMAGE_SIZE_PX = 2048;
const MIN_OPAQUE_ALPHA = 128;

/** Converts a PNG to the size and layout of `target`. Limits are checked before the work that they bound. */
export async function importImage(file: ImageFile, target: ImportTarget): Promise<ImportResult> {
    if (file.byteCount > MAX_FILE_SIZE_MB * 2 ** 20) return refuseImport('fileTooLarge', { max: MAX_FILE_SIZE_MB });
    const bytes = await file.readBytes();
    if (!hasPngSignature(bytes)) return refuseImport('notPng');

    const [, header] = attempt(() => readPngHeader(bytes));
    if (!header) return refuseImport('damaged');
    const { width, height } = header;
    if (Math.max(width, height) > MAX_IMAGE_SIZE_PX) {
        return refuseImport('imageTooLarge', { width, height, max: MAX_IMAGE_SIZE_PX });
    }

    const layouts = listLayouts(header, target);
    if (layouts.length === 0) {
        const cause = target.model && isHumanoidModel(target.model) ? 'wrongHumanoidSize' : 'wrongSkinSize';
        return refuseImport(cause, { width, height, skinWidth: target.bitmap.width, skinHeight: target.bitmap.height });
    }

    const [, image] = attempt(() => decodePng(bytes));
    if (!image) return refuseImport('damaged');
    const candidates = layouts.map((layout) => ({ layout, bitmap: convertImage(image, layout, target) }));
    return { status: 'converted', candidates };
}

function refuseImport(cause: RefusalCause, values?: MessageValues): ImportResult {
    return { status: 'refused', cause, values };
}

function listLayouts(header: PngHeader, { bitmap, model }: ImportTarget): ImageLayout[] {
    if (!model) return ['texture'];
    const layouts: ImageLayout[] = [];
    if (isHumanoidModel(model) && hasPlayerSkinSize(header)) layouts.push('playerSkin');
    if (header.width === bitmap.width && header.height === bitmap.height) layouts.push('texture');
    return layouts;
}

function convertImage(image: Bitmap, layout: ImageLayout, { bitmap, model, allowsPartialAlpha }: ImportTarget): Bitmap {
    const result =
        model && layout === 'playerSkin'
            ? applyPlayerSkin(bitmap, model, image)
            : fitBitmap(image, bitmap.width, bitmap.height);
    if (allowsPartialAlpha) return result;
    const pixels = result.pixels.map((color) =>
        getAlpha(color) < MIN_OPAQUE_ALPHA ? TRANSPARENT : setAlpha(color, 255),
    );
    return { ...result, pixels };
}
