import { checkMod } from '@/core/check/checkMod';
import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createTestMechanic } from '@/test/support/mechanicWorld';
import { createTestSample } from '@/test/support/testSample';

const STICK = createVanillaReference('stick');

it.each([
    ['hunt', 'target', 'problem.unknownMob.title', STICK],
    ['hunt', 'reward', 'problem.unknownItem.title', createVanillaStack('zombie', 1)],
    ['rule', 'trigger', 'problem.unknownItem.title', { event: 'blockSteppedOn', subject: STICK }],
])('reports a %s whose %s has the wrong type as %s', (template, field, titleId, value) => {
    const { mod } = createTestSample((context) => createTestMechanic(template, context, { [field]: value }));

    expect(checkMod(mod)).toMatchObject([{ severity: 'error', field, titleId }]);
});

it("reports a tame item that is one of the mod's mobs", () => {
    const { mod } = createTestSample((context) => {
        const wolf = createPaintedMob('wolf', context);
        return [{ ...wolf, tameItem: createElementReference(wolf.id) }];
    });

    expect(checkMod(mod)).toMatchObject([{ field: 'tameItem', titleId: 'problem.unknownItem.title' }]);
});
