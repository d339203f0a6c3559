import type { StructurePlan } from '@/core/mod/structure/structureSchema';
import type { FaceName } from '@/core/model/faces';
import type { ViewAngles } from '@/core/model/presentation';
import { renderQuads } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';
import type { ProgressListener } from '@/core/progress/progressListener';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { getBlockAtlas } from '@/core/structure/mesh/blockAtlas';
import { listVolumeQuads, NO_CUT } from '@/core/structure/mesh/listVolumeQuads';

const VIEW: ViewAngles = { yawDegrees: 35, pitchDegrees: 20 };
const FACES_IN_VIEW: FaceName[] = ['front', 'right', 'top'];

export async function renderStructureThumbnail(
    plan: StructurePlan,
    sizePx: number,
    onProgress?: ProgressListener,
): Promise<Bitmap> {
    const volume = buildBlockVolume(plan);
    await onProgress?.(1 / 3);
    const quads = listVolumeQuads(volume, NO_CUT, FACES_IN_VIEW);
    await onProgress?.(2 / 3);
    return renderQuads(quads, getBlockAtlas(plan.theme), sizePx, VIEW);
}
