import { orderBy } from 'es-toolkit/array/orderBy';

import { getNetSize, type Model, type Part } from './modelSchema';

const MIN_TEXTURE_SIZE_PX = 64;

export type UnmappedPart = Omit<Part, 'uv'>;

type Net = { partIndex: number; width: number; height: number };

/** Gives every part its own UV region in the smallest power-of-two texture, from 64×64, that holds them all. */
export function layOutModel(parts: UnmappedPart[]): Model {
    const nets = parts.map(({ size }, partIndex) => ({ partIndex, ...getNetSize(size) }));
    const tallestFirst = orderBy(nets, ['height', 'width', 'partIndex'], ['desc', 'desc', 'asc']);

    let textureWidth = MIN_TEXTURE_SIZE_PX;
    let textureHeight = MIN_TEXTURE_SIZE_PX;
    // Each attempt doubles the area, so the nets fit after a few.
    for (;;) {
        const offsets = packNets(tallestFirst, textureWidth, textureHeight);
        if (offsets) {
            return {
                parts: parts.map((part, index) => ({ ...part, uv: offsets[index] })),
                textureWidth,
                textureHeight,
            };
        }
        if (textureWidth === textureHeight) textureWidth *= 2;
        else textureHeight *= 2;
    }
}

/** First-fit shelf packing. Returns the offsets by part index, or null if `nets` do not fit. */
function packNets(nets: Net[], textureWidth: number, textureHeight: number): Part['uv'][] | null {
    const offsets: Part['uv'][] = [];
    const rows: { y: number; usedWidth: number }[] = [];
    let usedHeight = 0;
    for (const net of nets) {
        let row = rows.find(({ usedWidth }) => usedWidth + net.width <= textureWidth);
        if (!row) {
            if (net.width > textureWidth || usedHeight + net.height > textureHeight) return null;
            row = { y: usedHeight, usedWidth: 0 };
            rows.push(row);
            usedHeight += net.height;
        }
        offsets[net.partIndex] = [row.usedWidth, row.y];
        row.usedWidth += net.width;
    }
    return offsets;
}
