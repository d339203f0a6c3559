import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { ServicesContext } from '@/context/ServicesContext';
import { installSample } from '@/dev/samples/installSample';

import { createTestServices } from './createTestServices';

// A query resolves, renders, and can start another query, such as mod → texture → thumbnail.
const SETTLE_ROUND_COUNT = 4;
const SETTLE_ROUND_MS = 5;

/** Renders the real routes on fake timers, with `samples` stored beforehand. Returns the services. */
export async function renderApp({ initialUrl = '/', samples = [], services = createTestServices() } = {}) {
    await Promise.all(samples.map((sample) => installSample(services, sample)));
    // The toast store is a module singleton, so it still holds the previous test's toasts.
    toast.dismiss();
    renderRouter('./app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await flushUpdates();
    return services;
}

/** Opens the Mod Editor of `sample`. */
export function renderModEditor(sample, services = createTestServices()) {
    return renderApp({ initialUrl: `/mod/${sample.mod.id}`, samples: [sample], services });
}

/** Opens the editor of one element of `sample`. */
export function renderElementEditor(sample, elementIndex = 0) {
    const { id, elements } = sample.mod;
    return renderApp({ initialUrl: `/mod/${id}/element/${elements[elementIndex].id}`, samples: [sample] });
}

export async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushUpdates() {
    for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await advanceTime(SETTLE_ROUND_MS);
}

/** Presses the last match, which is the one in an open sheet if there is one. */
export async function pressControl(role, name) {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await flushUpdates();
}

export function pressButton(name) {
    return pressControl('button', name);
}

export async function typeText(label, text) {
    fireEvent.changeText(
        screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput'),
        text,
    );
    await flushUpdates();
}

/** Taps the value of a slider or a stepper and types `text` into it. */
export async function typeNumber(label, text) {
    await pressButton(new RegExp(`^${label}: `));
    await typeText(label, text);
}

/** Returns the bytes of the file that the game launcher received last. */
export function readLaunchedFile(services) {
    return services.fileStore.readFile(services.gameLauncher.openFile.mock.lastCall[0]);
}
