import { unzipSync } from 'fflate';

import { buildDeflatedZip } from '@/core/archive/buildDeflatedZip';

function createBytes(byteCount) {
    return Uint8Array.from({ length: byteCount }, (_, index) => (index * index) % 251);
}

it.each([0, 1, 32_768, 32_769, 200_000])('keeps an entry of %d bytes', async (byteCount) => {
    const entries = { 'a.json': createBytes(byteCount), 'b.png': createBytes(byteCount) };

    expect(unzipSync(await buildDeflatedZip(entries))).toEqual(entries);
});

it('reports progress inside a large entry', async () => {
    const onProgress = jest.fn();

    await buildDeflatedZip({ 'a.json': createBytes(81_920) }, onProgress);

    expect(onProgress.mock.calls).toEqual([[0], [0.4], [0.8]]);
});
