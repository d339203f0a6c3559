import { listFaces } from '@/core/model/faces';
import type { Model, Part, Vector3 } from '@/core/model/modelSchema';
import { cloneBitmap, cropBitmap, flipBitmap, type Bitmap, type Rect } from '@/core/paint/bitmap';
import { getAlpha } from '@/core/paint/color';
import { drawBitmap } from '@/core/paint/drawBitmap';
import { listMirroredFaces } from '@/core/paint/editor/regions';
import { resizeNearest } from '@/core/paint/resizeBitmap';

type SkinBox = {
    size: Vector3;
    slimSize?: Vector3;
    uv: Part['uv'];
    overlayUv: Part['uv'];
    /** A 64×32 skin has no left limbs and shows this right limb mirrored instead. */
    legacyMirrorUv?: Part['uv'];
};

const LIMB_SIZE: Vector3 = [4, 12, 4];
const ARM = { size: LIMB_SIZE, slimSize: [3, 12, 4] } satisfies Partial<SkinBox>;

/** The layout of the game's `geometry.humanoid.custom` and `customSlim`, by the id of the part that it covers. */
const SKIN_BOXES = new Map<string, SkinBox>([
    ['head', { size: [8, 8, 8], uv: [0, 0], overlayUv: [32, 0] }],
    ['body', { size: [8, 12, 4], uv: [16, 16], overlayUv: [16, 32] }],
    ['arm_right', { ...ARM, uv: [40, 16], overlayUv: [40, 32] }],
    ['arm_left', { ...ARM, uv: [32, 48], overlayUv: [48, 48], legacyMirrorUv: [40, 16] }],
    ['leg_right', { size: LIMB_SIZE, uv: [0, 16], overlayUv: [0, 32] }],
    ['leg_left', { size: LIMB_SIZE, uv: [16, 48], overlayUv: [0, 48], legacyMirrorUv: [0, 16] }],
]);

const SKIN_SIZE_PX = 64;
const LEGACY_SKIN_HEIGHT_PX = 32;
/** The last columns of a wide right arm, which a slim skin leaves transparent. */
const WIDE_ARM_RECT: Rect = { x: 54, y: 20, width: 2, height: 12 };
const HAT_RECT: Rect = { x: 32, y: 0, width: 32, height: 16 };

export function isHumanoidModel({ parts }: Model): boolean {
    return parts.filter(({ id }) => SKIN_BOXES.has(id)).length === SKIN_BOXES.size;
}

export function hasPlayerSkinSize({ width, height }: Pick<Bitmap, 'width' | 'height'>): boolean {
    return width === SKIN_SIZE_PX && (height === SKIN_SIZE_PX || height === LEGACY_SKIN_HEIGHT_PX);
}

/** Returns `texture` with the player `skin` stretched over the head, body and limbs. Other parts keep their paint. */
export function applyPlayerSkin(texture: Bitmap, model: Model, skin: Bitmap): Bitmap {
    const result = cloneBitmap(texture);
    for (const part of model.parts) {
        const box = SKIN_BOXES.get(part.id);
        if (!box) continue;
        for (const faceBitmaps of listLayers(skin, box)) {
            listFaces(part).forEach(({ rect }, index) =>
                drawBitmap(result, resizeNearest(faceBitmaps[index], rect.width, rect.height), rect.x, rect.y),
            );
        }
    }
    return result;
}

/** Lists the base layer and any overlay, each as six bitmaps in the order of `listFaces`. */
function listLayers(skin: Bitmap, box: SkinBox): Bitmap[][] {
    const isLegacy = skin.height === LEGACY_SKIN_HEIGHT_PX;
    const isSlim = !isLegacy && hasUniformAlpha(skin, WIDE_ARM_RECT, 0);
    const size = isSlim ? (box.slimSize ?? box.size) : box.size;
    if (isLegacy && box.legacyMirrorUv) {
        const faces = listMirroredFaces({ size, uv: box.legacyMirrorUv });
        return [faces.map(({ rect }) => flipBitmap(cropBitmap(skin, rect)))];
    }

    // A skin that was saved without transparency has a solid background where the overlays would be.
    const hasOverlay = box.overlayUv[1] < skin.height && !hasUniformAlpha(skin, HAT_RECT, 255);
    const layerUvs = hasOverlay ? [box.uv, box.overlayUv] : [box.uv];
    return layerUvs.map((uv) => listFaces({ size, uv }).map(({ rect }) => cropBitmap(skin, rect)));
}

function hasUniformAlpha(bitmap: Bitmap, rect: Rect, alpha: number): boolean {
    return cropBitmap(bitmap, rect).pixels.every((color) => getAlpha(color) === alpha);
}
