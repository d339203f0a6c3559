import { sumBy } from 'es-toolkit/math/sumBy';

export function concatBytes(arrays: Uint8Array[]): Uint8Array {
    const result = new Uint8Array(sumBy(arrays, (array) => array.length));
    let offset = 0;
    for (const array of arrays) {
        result.set(array, offset);
        offset += array.length;
    }
    return result;
}
