import fc from 'fast-check';

import { checkMod } from '@/core/check/checkMod';
import { isError } from '@/core/check/problem';
import { createTexturedBlock } from '@/core/mod/block/blockEdits';
import { removeElement } from '@/core/mod/elementEdits';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import { createMechanicElements } from '@/core/mod/mechanic/createMechanic';
import { MECHANIC_TEMPLATES } from '@/core/mod/mechanic/mechanicSchema';
import { applyEdit } from '@/core/mod/modEdit';
import { modSchema } from '@/core/mod/modSchema';
import { createTemplateElements } from '@/core/mod/structure/createTemplateElements';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { createModArbitrary } from '@/test/support/modArbitrary';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

// Shrinking would validate hundreds of add-ons, and each finding already names its file.
const PROPERTY_OPTIONS = { seed: 1, numRuns: 12, endOnFailure: true };
const TIMEOUT_MS = 120_000;

const sample = createTestSample((context) => [
    ...MECHANIC_TEMPLATES.flatMap((template) => createMechanicElements(template, context)),
    ...createTemplateElements('house', context),
    createPaintedMob('dragon', context),
    createTexturedItem('pickaxe', 'crystalPickaxe', context),
    createTexturedItem('shield', 'knightShield', context),
    createTexturedItem('helmet', 'ice', context),
    createTexturedItem('food', 'burger', context),
    createTexturedBlock('ore', context),
]);

/** Applies the fix of each error. An element whose error has no fix returns to its state in `sample`. */
function resolveErrors(mod, context) {
    const error = checkMod(mod).find(isError);
    if (!error) return mod;
    const edit = error.fix?.edit ?? ((draft) => resetElement(draft, error.elementId));
    return resolveErrors(applyEdit(mod, edit, context, new Date()), context);
}

function resetElement(mod, elementId) {
    removeElement(mod, elementId);
    mod.elements.push(...sample.mod.elements.filter(({ id }) => id === elementId));
}

it(
    'exports a valid add-on from any schema-valid mod in which Check finds no error',
    async () => {
        const property = fc.asyncProperty(createModArbitrary(sample.mod), async (generatedMod) => {
            const mod = resolveErrors(modSchema.parse(generatedMod), createSampleContext('fixes'));

            expect(validateAddon(await buildSampleAddon({ ...sample, mod }))).toEqual([]);
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    },
    TIMEOUT_MS,
);
