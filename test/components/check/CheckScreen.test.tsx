import { screen } from 'expo-router/testing-library';

import { createVanillaReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';

import { pressButton, renderModEditor, typeText } from '../../support/renderApp';
import { createTestSample } from '../../support/testSample';

function openZombieMod(mobOverrides = {}) {
    return renderModEditor(createTestSample((context) => [createPaintedMob('zombie', context, mobOverrides)]));
}

async function runCheck() {
    await pressButton('Check');
    await pressButton('Back');
}

it('disables Play while there is an error', async () => {
    await openZombieMod({ skin: null });

    await pressButton('Check');

    expect(screen.getByRole('button', { name: 'Play in game' })).toBeDisabled();
});

it('names the item of a drop whose minimum is above its maximum', async () => {
    const item = createVanillaReference('diamond');
    await openZombieMod({ drops: [{ item, minCount: 5, maxCount: 2, chancePercent: 100 }] });

    await pressButton('Check');

    expect(screen.getByText('Zombie drops at least 5 × Diamond but at most 2.')).toBeOnTheScreen();
});

it('enables Play once a one-tap fix removes the last error', async () => {
    await openZombieMod({ skin: null });
    await pressButton('Check');

    await pressButton('Use starter look');

    expect(screen.getByRole('button', { name: 'Play in game' })).toBeEnabled();
});

it('leads from the error of an empty mod to "Add element"', async () => {
    await renderModEditor(createTestSample(() => []));
    await pressButton('Check');

    await pressButton('Show me');

    expect(screen.getByRole('button', { name: 'Add element' })).toBeOnTheScreen();
});

describe('the status', () => {
    it('is "Draft" before the first check', async () => {
        await openZombieMod({ skin: null });

        expect(screen.getByText('Draft')).toBeOnTheScreen();
    });

    it.each([
        ['Ready', 'no problem', {}],
        ['Ready', 'only a warning', { speedBps: 20 }],
        ['Has problems', 'an error', { skin: null }],
    ])('is "%s" after a check that finds %s', async (expectedStatus, _finding, mobOverrides) => {
        await openZombieMod(mobOverrides);

        await runCheck();

        expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    });

    it('follows a fix made in Check', async () => {
        await openZombieMod({ skin: null });
        await pressButton('Check');

        await pressButton('Use starter look');
        await pressButton('Back');

        expect(screen.getByText('Ready')).toBeOnTheScreen();
    });

    it('is "Ready" after an export', async () => {
        await openZombieMod();

        await pressButton('Share file');

        expect(screen.getByText('Ready')).toBeOnTheScreen();
    });

    it('returns to "Draft" after an edit', async () => {
        await openZombieMod();
        await runCheck();

        await pressButton('Zombie');
        await typeText('Name', 'Rex');
        await pressButton('Done');

        expect(screen.getByText('Draft')).toBeOnTheScreen();
    });
});
