import 'upng-js';

declare module 'upng-js' {
    // @types/upng-js declares `data` as an ArrayBuffer, but the library indexes it as a Uint8Array.
    export function toRGBA8(image: Omit<Image, 'data'> & { data: Uint8Array }): ArrayBuffer[];
}
