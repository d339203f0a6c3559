import { range } from 'es-toolkit/math/range';

import { packColor, type Color } from './color';
import type { PngChunk } from './pngChunks';
import { INDEXED_COLOR_TYPE, RGBA_COLOR_TYPE, type PngHeader } from './pngHeader';

/** Converts the packed samples of one scanline to colours. */
type SampleConverter = (samples: Uint8Array, pixelCount: number) => ArrayLike<Color>;

export function createSampleConverter(header: PngHeader, chunks: PngChunk[]): SampleConverter {
    const { colorType, bitDepth } = header;
    if (colorType === RGBA_COLOR_TYPE && bitDepth === 8) return (samples) => new Uint32Array(samples.slice().buffer);

    const transparency = chunks.find(({ type }) => type === 'tRNS')?.data;
    if (colorType !== INDEXED_COLOR_TYPE) return createChannelConverter(header, transparency);

    const palette = chunks.find(({ type }) => type === 'PLTE')?.data;
    if (!palette) throw new Error('an indexed PNG must have a PLTE chunk');
    return createPaletteConverter(bitDepth, palette, transparency);
}

export function encodePalette(palette: Uint32Array): PngChunk[] {
    const rgbaBytes = new Uint8Array(palette.buffer);
    return [
        { type: 'PLTE', data: rgbaBytes.filter((_, index) => index % 4 < 3) },
        { type: 'tRNS', data: rgbaBytes.filter((_, index) => index % 4 === 3) },
    ];
}

/** `alphas` has one byte for each of the first entries of `palette`. */
function createPaletteConverter(bitDepth: number, palette: Uint8Array, alphas?: Uint8Array): SampleConverter {
    const paletteColors = Uint32Array.from(range(palette.length / 3), (index) =>
        packColor(palette[index * 3], palette[index * 3 + 1], palette[index * 3 + 2], alphas?.at(index)),
    );
    return (samples, pixelCount) => {
        const indices = bitDepth === 8 ? samples : range(pixelCount).map((x) => readSample(samples, x, bitDepth));
        const colors = new Uint32Array(pixelCount);
        for (let x = 0; x < pixelCount; x++) colors[x] = paletteColors[indices[x]];
        return colors;
    };
}

/** `transparentColor` has 16 bits per channel, whatever the image's `bitDepth`. */
function createChannelConverter({ bitDepth, bitsPerPixel }: PngHeader, transparentColor?: Uint8Array): SampleConverter {
    const channelCount = bitsPerPixel / bitDepth;
    const channelIndices = range(channelCount);
    const scaleToByte = (sample: number) => Math.round((sample * 255) / (2 ** bitDepth - 1));
    const transparentChannels =
        transparentColor && channelIndices.map((index) => readSample(transparentColor, index, 16));

    function readColor(samples: Uint8Array, pixelIndex: number): Color {
        const channels = channelIndices.map((index) =>
            readSample(samples, pixelIndex * channelCount + index, bitDepth),
        );
        const isTransparent = transparentChannels?.every((channel, index) => channel === channels[index]);
        const bytes = channels.map(scaleToByte);
        const isGrayscale = channelCount < 3;
        const [red, green, blue, alpha] = isGrayscale ? [bytes[0], bytes[0], ...bytes] : bytes;
        return packColor(red, green, blue, isTransparent ? 0 : alpha);
    }

    return (samples, pixelCount) => range(pixelCount).map((pixelIndex) => readColor(samples, pixelIndex));
}

/** Samples are packed from the most significant bit. */
function readSample(samples: Uint8Array, index: number, bitDepth: number): number {
    if (bitDepth === 16) return (samples[index * 2] << 8) | samples[index * 2 + 1];
    const bitOffset = index * bitDepth;
    return (samples[bitOffset >> 3] >> (8 - bitDepth - (bitOffset % 8))) & (2 ** bitDepth - 1);
}
