import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, typeText } from '../../support/renderApp';

async function searchBases(query) {
    await renderApp({ initialUrl: '/new/mob' });
    await typeText('Search mobs', query);
}

it.each([
    ['UNICORN', 'Unicorn'],
    ['puppy', 'Wolf'],
    ['enderdragon', 'Ender Dragon'],
])('narrows the grid by %j to %s', async (query, expectedName) => {
    await searchBases(query);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Zombie' })).not.toBeOnTheScreen();
});

it('lists a match by name before a match by keyword', async () => {
    await searchBases('ghost');

    const [firstCard] = screen.getAllByRole('button', { name: /^(Ghast|Ghost|Vex)$/ });
    expect(firstCard).toHaveAccessibleName('Ghost');
});

it('shows a message when nothing matches', async () => {
    await searchBases('qqq');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('shows the bases again when the search is cleared', async () => {
    await searchBases('qqq');

    await pressButton('Clear search');

    expect(screen.getByRole('button', { name: 'Zombie' })).toBeOnTheScreen();
});
