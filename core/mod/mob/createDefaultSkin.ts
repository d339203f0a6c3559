import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { BODY_PLANS, isBodyPlanId } from '@/core/catalog/mobs/creaturePlans';
import type { ModelArt } from '@/core/catalog/mobs/mobBase';
import { isMobBaseId, MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import type { PaintSource } from '@/core/mod/creature/body';
import { getOriginalPartId } from '@/core/mod/creature/partIds';
import { transferSkin } from '@/core/mod/creature/transferSkin';
import type { Part } from '@/core/model/modelSchema';
import { findPart } from '@/core/model/partTree';
import { getBoxCenter } from '@/core/model/pivot';
import type { Bitmap } from '@/core/paint/bitmap';

import type { Mob } from './mobSchema';

/** Fits the base's paint to `model`, which the user or a newer version of the base may have made different. */
export function createDefaultSkin({ baseId, model }: Pick<Mob, 'baseId' | 'model'>): Bitmap {
    const art = getBaseArt(baseId);
    const baseModel = buildBaseModel(art);
    const paintSources = model.parts.map((part) => getPaintSource(part, baseModel.parts));
    return transferSkin({ model: baseModel, skin: paintBaseSkin(art) }, model, paintSources);
}

/** A backup can name a base that this version of the app lacks. */
function getBaseArt(baseId: string): ModelArt {
    if (isMobBaseId(baseId)) return MOB_BASES[baseId];
    return isBodyPlanId(baseId) ? BODY_PLANS[baseId] : BODY_PLANS.singleBox;
}

function getPaintSource(part: Part, baseParts: Part[]): PaintSource {
    const partId = getOriginalPartId(part.id);
    const basePart = findPart(baseParts, partId) ?? part;
    const isOnOppositeSide = getBoxCenter(part)[0] * getBoxCenter(basePart)[0] < 0;
    return { partId, isMirrored: isOnOppositeSide };
}
