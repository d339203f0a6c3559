import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { ServicesContext } from '@/context/ServicesContext';
import { StorageProvider } from '@/context/StorageContext';
import { createBitmap } from '@/core/paint/bitmap';
import { postponeThumbnails } from '@/hooks/queries/thumbnailQueue';
import { useThumbnailUri } from '@/hooks/queries/useThumbnailUri';

import { createTestServices } from '../support/createTestServices';
import { advanceTime, flushUpdates } from '../support/renderApp';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => useIsFocused.mockReturnValue(true));

function renderThumbnailHook(initialCacheKey) {
    jest.useFakeTimers();
    const services = createTestServices();
    const renderThumbnail = jest.fn().mockResolvedValue(createBitmap(1, 1));
    const hook = renderHook((cacheKey) => useThumbnailUri(cacheKey, () => renderThumbnail(cacheKey)), {
        initialProps: initialCacheKey,
        wrapper: ({ children }) => (
            <ServicesContext value={services}>
                <StorageProvider>{children}</StorageProvider>
            </ServicesContext>
        ),
    });
    return { ...hook, renderThumbnail };
}

it('skips a queued thumbnail whose row was recycled', async () => {
    const { rerender, renderThumbnail } = renderThumbnailHook('first');

    rerender('second');
    await flushUpdates();

    expect(renderThumbnail.mock.calls).toEqual([['second']]);
});

it('renders a skipped thumbnail when its row returns', async () => {
    const { rerender, renderThumbnail } = renderThumbnailHook('first');
    rerender('second');
    await flushUpdates();

    rerender('first');
    await flushUpdates();

    expect(renderThumbnail.mock.calls).toEqual([['second'], ['first']]);
});

it('skips a queued thumbnail when its screen is covered', async () => {
    const { rerender, renderThumbnail } = renderThumbnailHook('first');

    useIsFocused.mockReturnValue(false);
    rerender('first');
    await flushUpdates();

    expect(renderThumbnail).not.toHaveBeenCalled();
});

it('shows a skipped thumbnail when its screen is uncovered at once', async () => {
    const { rerender, result } = renderThumbnailHook('first');
    useIsFocused.mockReturnValue(false);
    rerender('first');

    useIsFocused.mockReturnValue(true);
    rerender('first');
    await flushUpdates();

    expect(result.current).toEqual(expect.any(String));
});

it('renders no thumbnail while a list keeps scrolling', async () => {
    const { renderThumbnail } = renderThumbnailHook('first');

    postponeThumbnails();
    await advanceTime(100);
    postponeThumbnails();
    await advanceTime(100);

    expect(renderThumbnail).not.toHaveBeenCalled();
});

it('renders a postponed thumbnail once the list has stopped', async () => {
    const { renderThumbnail } = renderThumbnailHook('first');

    postponeThumbnails();
    await advanceTime(200);

    expect(renderThumbnail.mock.calls).toEqual([['first']]);
});
