import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../support/renderApp';

async function startNewMob() {
    await renderApp();
    await pressButton('Mob');
    await pressButton('New mod');
}

it('says where a new mod is when the user comes back from its editor', async () => {
    await startNewMob();
    await pressButton('Zombie');

    await pressButton('Back');

    expect(screen.getByText('Your mod is in My Mods')).toBeOnTheScreen();
});

it('mentions no saved mod when the user comes back without picking a base', async () => {
    await startNewMob();

    await pressButton('Back');

    expect(screen.queryByText('Your mod is in My Mods')).toBeNull();
});
