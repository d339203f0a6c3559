import { colors } from '@/components/ui/theme';
import { LOGO_SPRITE } from '@/core/catalog/sprites/interfaceSprites';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { parseHexColor, TRANSPARENT, type Color } from '@/core/paint/color';
import { drawBitmap } from '@/core/paint/drawBitmap';

import { createPngFile, type GeneratedFile } from './generatedFile';
import { renderSquareSprite } from './renderArt';

const ICON_SIZE_PX = 1024;
const ICON_LOGO_SIZE_PX = 640;
// Android can mask an adaptive icon down to a circle of 61% of its width.
const ADAPTIVE_LOGO_SIZE_PX = 440;

export function createAppIcons(): GeneratedFile[] {
    return [
        createPngFile('app/icon', renderLogo(ICON_LOGO_SIZE_PX, parseHexColor(colors.primary))),
        createPngFile('app/adaptiveIcon', renderLogo(ADAPTIVE_LOGO_SIZE_PX, TRANSPARENT)),
        createPngFile('app/logo', renderLogo(ICON_LOGO_SIZE_PX, TRANSPARENT)),
    ];
}

function renderLogo(logoSizePx: number, background: Color): Bitmap {
    const icon = createBitmap(ICON_SIZE_PX, ICON_SIZE_PX);
    const marginPx = (ICON_SIZE_PX - logoSizePx) / 2;
    icon.pixels.fill(background);
    drawBitmap(icon, renderSquareSprite(LOGO_SPRITE, logoSizePx), marginPx, marginPx);
    return icon;
}
