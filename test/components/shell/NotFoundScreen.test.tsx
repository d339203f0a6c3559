import { screen } from 'expo-router/testing-library';

import { createZombieSample } from '@/dev/samples/mobSamples';

import { pressButton, renderApp } from '../../support/renderApp';

const UNKNOWN_ID = '7c1f0f0e-5a55-4c6b-9d57-0d6f6f1b2a33';
const sample = createZombieSample();

it.each([
    ['an unknown route', '/unknown/route'],
    ['an unknown mod', `/mod/${UNKNOWN_ID}`],
    ['a malformed mod id', '/mod/zombie/check'],
    ['an unknown element', `/mod/${sample.mod.id}/element/${UNKNOWN_ID}`],
])('leads from %s to My Mods', async (_description, initialUrl) => {
    await renderApp({ initialUrl, samples: [sample] });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();

    await pressButton('Go to My Mods');

    expect(screen.getByRole('heading', { name: 'My Mods' })).toBeOnTheScreen();
});
