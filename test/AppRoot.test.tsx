import './support/removeApisMissingInHermes';

import { render, screen } from 'expo-router/testing-library';

import { AppRoot } from '@/AppRoot';
import { installSample } from '@/dev/samples/installSample';
import { createZombieSample } from '@/dev/samples/mobSamples';

import { createTestServices } from './support/createTestServices';
import { flushUpdates, pressButton, pressControl } from './support/renderApp';

jest.mock('@/routeContext', () => ({
    routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

async function openMyModsTwoHoursAfterEdit() {
    jest.useFakeTimers({ now: new Date('2027-01-01T10:00Z') });
    const services = createTestServices();
    await installSample(services, createZombieSample());
    jest.setSystemTime(new Date('2027-01-01T12:00Z'));
    render(<AppRoot services={services} />);
    await flushUpdates();
    await pressControl('tab', 'My Mods');
}

describe('without the APIs that Hermes lacks', () => {
    it('formats plurals and relative times', async () => {
        await openMyModsTwoHoursAfterEdit();

        expect(screen.getByText('1 thing · 2 hours ago')).toBeOnTheScreen();
    });

    it('opens the Mob Editor, which loads three.js', async () => {
        await openMyModsTwoHoursAfterEdit();

        await pressButton('Zombie');
        await pressButton('Zombie');

        expect(screen.getByRole('tab', { name: 'Stats' })).toBeOnTheScreen();
    });
});
