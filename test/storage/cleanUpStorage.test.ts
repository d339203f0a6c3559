import { range } from 'es-toolkit';

import { createMemoryFileStore } from '@/dev/services/memoryFileStore';
import { cleanUpStorage } from '@/storage/cleanUpStorage';

const NOW = new Date('2027-01-10T12:00:00Z');

async function listRemainingPaths(paths) {
    const files = new Map(paths.map((path) => [path, Uint8Array.of(1)]));
    await cleanUpStorage(createMemoryFileStore(files), NOW);
    return [...files.keys()];
}

it.each([
    ['a deleted mod', 'documents/trash/a/mod.1.json'],
    ['an interrupted first save', 'documents/staging/a/mod.1.json'],
    ['an export from 25 hours ago', `cache/exports/${Date.parse('2027-01-09T11:00:00Z')}/a.mcaddon`],
])('deletes %s', async (_, path) => {
    expect(await listRemainingPaths([path])).toEqual([]);
});

it.each([
    ['a mod', 'documents/mods/a/mod.1.json'],
    ['a thumbnail', 'cache/thumbnails/a.png'],
    ['an export from 23 hours ago', `cache/exports/${Date.parse('2027-01-09T13:00:00Z')}/a.mcaddon`],
])('keeps %s', async (_, path) => {
    expect(await listRemainingPaths([path])).toEqual([path]);
});

it('empties a cache of more than 2,000 thumbnails', async () => {
    const paths = range(2001).map((index) => `cache/thumbnails/${index}.png`);

    expect(await listRemainingPaths(paths)).toEqual([]);
});
