import { BOLT_SPRITE, FLAME_SPRITE, MOON_SPRITE } from '@/core/catalog/sprites/mechanicSprites';
import { MECHANIC_TEMPLATES, type MechanicTemplate } from '@/core/mod/mechanic/mechanicSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { renderMechanicThumbnail } from '@/core/thumbnail/mechanicThumbnail';

import { createImageSet, type GeneratedFile } from './generatedFile';
import { renderSquareSprite, renderSupersampled } from './renderArt';

const TEMPLATE_IMAGE_SIZE_PX = 320;
const SPRITE_IMAGE_SIZE_PX = 192;

export function createMechanicFiles(): GeneratedFile[] {
    return createImageSet('mechanic', {
        ...Object.fromEntries(MECHANIC_TEMPLATES.map((template) => [template, renderTemplateArt(template)])),
        bolt: renderSquareSprite(BOLT_SPRITE, SPRITE_IMAGE_SIZE_PX),
        flame: renderSquareSprite(FLAME_SPRITE, SPRITE_IMAGE_SIZE_PX),
        moon: renderSquareSprite(MOON_SPRITE, SPRITE_IMAGE_SIZE_PX),
    });
}

function renderTemplateArt(template: MechanicTemplate): Bitmap {
    return renderSupersampled(TEMPLATE_IMAGE_SIZE_PX, (sizePx) => renderMechanicThumbnail({ template }, sizePx));
}
