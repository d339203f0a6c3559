import { fireEvent, screen } from 'expo-router/testing-library';

import { createNamedMobsSample } from '../../support/createNamedMobsSample';
import { flushUpdates, pressButton, renderModEditor } from '../../support/renderApp';

it('offers to add an element above a long list', async () => {
    await renderModEditor(createNamedMobsSample('Pets', ['Rex', 'Fido', 'Bello']));

    fireEvent.press(screen.getAllByRole('button', { name: /^(Add element|Rex)$/ })[0]);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Creature' })).toBeOnTheScreen();
});

it('shares the file from the header menu', async () => {
    const { fileSharer } = await renderModEditor(createNamedMobsSample('Pets', ['Rex']));
    await pressButton('More for Pets');

    await pressButton('Share file');

    expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
    expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
});

it('offers to add an element to an empty mod', async () => {
    await renderModEditor(createNamedMobsSample('Pets', []));

    await pressButton('Add element');

    expect(screen.getByRole('button', { name: 'Creature' })).toBeOnTheScreen();
});
