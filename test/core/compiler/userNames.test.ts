import * as fastCheck from 'fast-check';

import { MAX_NAME_LENGTH } from '@/core/mod/elementBaseSchema';
import { freezeIdentifiers } from '@/core/mod/identifiers';
import { modSchema } from '@/core/mod/modSchema';

import { createNamedMobsSample } from '../../support/createNamedMobsSample';
import { buildSampleAddon } from '../../support/testSample';
import { validateAddon } from '../../support/validateAddon';

const SEED = 20270108;
const SYNTAX_CHARACTERS = [...'"\'\\/\n\r\t\0\u2028#%~§=:{}.- _3'];
const RESERVED_WORDS = ['minecraft', 'mob', 'spawn', '_marker', '_spawn_egg', '_projectile', '_2', 'constructor'];

const nameArbitrary = fastCheck
    .oneof(
        fastCheck.string({ minLength: 1, maxLength: MAX_NAME_LENGTH, size: 'max' }),
        fastCheck.string({ minLength: 1, unit: 'binary' }),
        fastCheck.string({ minLength: 1, unit: fastCheck.constantFrom(...SYNTAX_CHARACTERS) }),
        fastCheck.string({ minLength: 1, maxLength: 2, unit: fastCheck.constantFrom(...RESERVED_WORDS) }),
    )
    .filter((name) => name.length <= MAX_NAME_LENGTH);

const baseSample = createNamedMobsSample('Pets', ['First', 'Second', 'Third']);
const modArbitrary = fastCheck.array(nameArbitrary, { minLength: 4, maxLength: 4 }).map(([name, ...mobNames]) => ({
    ...baseSample.mod,
    name,
    description: mobNames.join(''),
    elements: baseSample.mod.elements.map((element, index) => ({ ...element, displayName: mobNames[index] })),
}));

it('exports a valid add-on for arbitrary names', async () => {
    const property = fastCheck.asyncProperty(modArbitrary, async (mod) => {
        expect(validateAddon(await buildSampleAddon({ ...baseSample, mod }))).toEqual([]);
    });

    await fastCheck.assert(property, { seed: SEED, numRuns: 40 });
});

it('freezes identifiers that can be saved for arbitrary names', () => {
    const property = fastCheck.property(modArbitrary, (mod) => {
        expect(modSchema.safeParse(freezeIdentifiers(mod)).error).toBeUndefined();
    });

    fastCheck.assert(property, { seed: SEED, numRuns: 300 });
});
