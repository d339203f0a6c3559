import { describeTexture } from '@/core/mod/describeTexture';
import { packColor } from '@/core/paint/color';

const TRANSPARENT = 0;
const RED = packColor(255, 0, 0);
const DARK_RED = packColor(230, 0, 0);
const BLUE = packColor(0, 0, 255);

function describePixels(colors) {
    return describeTexture('id', { width: colors.length, height: 1, pixels: Uint32Array.from(colors) });
}

it.each([
    ['opaque', [RED, BLUE]],
    ['partial', [RED, TRANSPARENT]],
    ['transparent', [TRANSPARENT, TRANSPARENT]],
])('reports the opacity %s', (expected, colors) => {
    expect(describePixels(colors).opacity).toBe(expected);
});

it('takes the most frequent visible colour as the primary colour', () => {
    expect(describePixels([TRANSPARENT, TRANSPARENT, TRANSPARENT, BLUE, RED, RED]).primaryColor).toBe('#ff0000');
});

it('skips shades of the primary colour for the secondary colour', () => {
    expect(describePixels([RED, RED, RED, DARK_RED, DARK_RED, BLUE]).secondaryColor).toBe('#0000ff');
});
