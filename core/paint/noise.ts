/** Returns a deterministic value in [0, 1) for integer coordinates. The constants are xxHash32's primes. */
export function sampleNoise(x: number, y: number, seed: number): number {
    const sum = Math.imul(x, 374761393) + Math.imul(y, 668265263) + Math.imul(seed, 2246822519);
    const hash = Math.imul(sum ^ (sum >>> 13), 3266489917);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}
