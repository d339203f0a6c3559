const ICON_SIZES = [2, 4, 8, 16, 32, 64, 128, 256];

export function* checkPackIcons(addon) {
    for (const { path, content } of addon.listFiles('', '/pack_icon.png')) {
        const { width, height } = content;
        if (width !== height || !ICON_SIZES.includes(width)) {
            yield `${path}: icon must be square with a power of two up to 256, got ${width}x${height}`;
        }
    }
}
