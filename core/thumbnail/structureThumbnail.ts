import type { StructurePlan } from '@/core/mod/structure/structureSchema';
import type { FaceName } from '@/core/model/faces';
import type { ViewAngles } from '@/core/model/presentation';
import { renderQuads } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { getBlockAtlas } from '@/core/structure/mesh/blockAtlas';
import { listVolumeQuads, NO_CUT } from '@/core/structure/mesh/listVolumeQuads';

const VIEW: ViewAngles = { yawDegrees: 35, pitchDegrees: 20 };
const FACES_IN_VIEW: FaceName[] = ['front', 'right', 'top'];

export function renderStructureThumbnail(plan: StructurePlan, sizePx: number): Bitmap {
    const quads = listVolumeQuads(buildBlockVolume(plan), NO_CUT, FACES_IN_VIEW);
    return renderQuads(quads, getBlockAtlas(plan.theme), sizePx, VIEW);
}
