import { createRestoredMod } from '@/core/backup/createRestoredMod';
import { createZombieSample } from '@/dev/samples/mobSamples';

const { mod } = createZombieSample();
const [zombie] = mod.elements;
const LOCAL_STATE = {
    storedMod: { ...mod, exportedNamespace: 'later_abc123', elements: [{ ...zombie, exportedName: 'grave_guard' }] },
    lastExportedVersion: null,
};

it('keeps the identifiers that were frozen after the backup', () => {
    expect(createRestoredMod(mod, LOCAL_STATE, new Date())).toMatchObject({
        exportedNamespace: 'later_abc123',
        elements: [{ exportedName: 'grave_guard' }],
    });
});

it('does not copy a name that another element of the backup has', () => {
    const backupMod = { ...mod, elements: [zombie, { ...zombie, id: 'other', exportedName: 'grave_guard' }] };

    const { elements } = createRestoredMod(backupMod, LOCAL_STATE, new Date());

    expect(elements.map(({ exportedName }) => exportedName)).toEqual([null, 'grave_guard']);
});
