import { fireEvent, screen } from 'expo-router/testing-library';

import { createNamedMobsSample } from '../../support/createNamedMobsSample';
import { flushUpdates, pressButton, renderModEditor } from '../../support/renderApp';

it('offers to add an element above the list', async () => {
    await renderModEditor(createNamedMobsSample('Pets', ['Rex']));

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
