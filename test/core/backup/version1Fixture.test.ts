import { strFromU8, unzipSync } from 'fflate';

import { readBackup } from '@/core/backup/readBackup';

import { readVersion1Fixture } from './version1Fixture';

it('reads every mod of a format version 1 backup without losing a field', async () => {
    const files = unzipSync(readVersion1Fixture(), { filter: ({ name }) => name.endsWith('/mod.json') });
    const documents = Object.values(files).map((bytes) => JSON.parse(strFromU8(bytes)));

    const { bundles } = await readBackup(readVersion1Fixture());

    expect(bundles.map(({ mod }) => mod)).toMatchObject(documents);
});

it('finds each element kind in it', async () => {
    const { bundles } = await readBackup(readVersion1Fixture());

    const kinds = new Set(bundles.flatMap(({ mod }) => mod.elements.map(({ kind }) => kind)));

    expect([...kinds].sort()).toEqual([
        'armor',
        'block',
        'creature',
        'food',
        'mechanic',
        'mob',
        'questItem',
        'shield',
        'structure',
        'tool',
        'weapon',
    ]);
});
