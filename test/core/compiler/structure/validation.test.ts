import { checkMod } from '@/core/check/checkMod';
import { modSchema } from '@/core/mod/modSchema';
import { THEMES } from '@/core/mod/structure/structureSchema';
import { createStructuresSample } from '@/dev/samples/structureSamples';
import { createTestStructure } from '@/test/support/createTestStructure';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

it('exports valid files for every theme under the longest identifiers', async () => {
    const sample = createTestSample(
        ({ generateId }) =>
            THEMES.map((theme) =>
                createTestStructure(['####### #Lkx1c# ##D####'], {
                    id: generateId(),
                    theme,
                    roofStyle: 'gable',
                    displayName: 'A "very" long\nname @a of a hut',
                }),
            ),
        { exportedNamespace: 'longname_000000' },
    );

    expect(validateAddon(await buildSampleAddon(sample))).toEqual([]);
});

describe('the structures sample', () => {
    it('matches the schema', () => {
        expect(modSchema.safeParse(createStructuresSample().mod).error).toBeUndefined();
    });

    it('has no problems', () => {
        expect(checkMod(createStructuresSample().mod)).toEqual([]);
    });

    it('exports a valid add-on', async () => {
        expect(validateAddon(await buildSampleAddon(createStructuresSample()))).toEqual([]);
    });
});
