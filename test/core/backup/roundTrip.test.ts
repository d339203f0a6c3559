import { groupBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildBackup } from '@/core/backup/buildBackup';
import { readBackup } from '@/core/backup/readBackup';
import { describeTexture } from '@/core/mod/describeTexture';
import { listModTextures } from '@/core/mod/listTextures';
import { encodePng } from '@/core/paint/png';

import { readVersion1Fixture } from './version1Fixture';

const timestampArbitrary = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());

const iconArbitrary = fc.tuple(fc.uuid(), fc.uint32Array({ minLength: 1 })).map(([id, palette]) => {
    const pixels = Uint32Array.from({ length: 64 * 64 }, (_, index) => palette[index % palette.length]);
    const bitmap = { width: 64, height: 64, pixels };
    return { texture: describeTexture(id, bitmap), png: encodePng(bitmap) };
});

/** Any Unicode text of up to `maxLength` UTF-16 code units; a code point takes at most two. */
function createTextArbitrary(minLength, maxLength) {
    return fc.string({ unit: 'binary', minLength, maxLength: maxLength / 2 });
}

/** An element of `bundles` with a new identity. Each kind is equally likely. */
function createElementArbitrary(bundles) {
    const elementsByKind = groupBy(
        bundles.flatMap(({ mod }) => mod.elements),
        ({ kind }) => kind,
    );
    const contentArbitrary = fc.oneof(...Object.values(elementsByKind).map((elements) => fc.constantFrom(...elements)));
    const identityArbitrary = fc.record({
        id: fc.uuid(),
        displayName: createTextArbitrary(0, 32),
        exportedName: fc.option(fc.stringMatching(/^[a-z][a-z0-9_]{1,15}$/)),
    });
    return fc.tuple(contentArbitrary, identityArbitrary).map(([content, identity]) => ({ ...content, ...identity }));
}

function createBundleArbitrary(sourceBundles) {
    const sourcePngs = new Map(sourceBundles.flatMap(({ texturePngs }) => [...texturePngs]));
    const fieldsArbitrary = fc.record({
        formatVersion: fc.constant(1),
        id: fc.uuid(),
        name: createTextArbitrary(1, 32),
        description: createTextArbitrary(0, 200),
        exportedNamespace: fc.option(fc.stringMatching(/^[a-z][a-z0-9]{1,7}_[0-9a-f]{6}$/)),
        behaviorPackUuid: fc.uuid(),
        resourcePackUuid: fc.uuid(),
        version: fc.tuple(fc.nat(65535), fc.nat(65535), fc.nat(65535)),
        givesItemsOnJoin: fc.boolean(),
        status: fc.constantFrom('draft', 'problems', 'ready'),
        createdAt: timestampArbitrary,
        updatedAt: timestampArbitrary,
        elements: fc.array(createElementArbitrary(sourceBundles), { maxLength: 6 }),
    });
    return fc.tuple(fieldsArbitrary, fc.option(iconArbitrary)).map(([fields, icon]) => {
        const mod = { ...fields, icon: icon?.texture ?? null };
        return {
            mod,
            texturePngs: new Map(listModTextures(mod).map(({ id }) => [id, sourcePngs.get(id) ?? icon.png])),
        };
    });
}

function convertToComparable(bundles) {
    return bundles.map(({ mod, texturePngs }) => ({
        mod,
        // Jest compares strings much faster than typed arrays.
        pngs: [...texturePngs].map(([id, png]) => [id, Buffer.from(png).toString('base64')]),
    }));
}

it('reads back any mods exactly as they were backed up', async () => {
    const bundleArbitrary = createBundleArbitrary((await readBackup(readVersion1Fixture())).bundles);
    const bundlesArbitrary = fc.uniqueArray(bundleArbitrary, { maxLength: 4, selector: ({ mod }) => mod.id });

    const roundTripProperty = fc.asyncProperty(bundlesArbitrary, async (bundles) => {
        const backup = await readBackup(await buildBackup(bundles, new Date()));

        expect(convertToComparable(backup.bundles)).toEqual(convertToComparable(bundles));
    });

    await fc.assert(roundTripProperty, { seed: 1, numRuns: 50 });
});
