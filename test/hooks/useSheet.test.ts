import { act, renderHook } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { useSheet } from '@/hooks/useSheet';

function createNativeSheet() {
    return { present: jest.fn().mockResolvedValue(undefined), dismiss: jest.fn().mockResolvedValue(undefined) };
}

async function renderSheet(nativeSheet) {
    const onClose = jest.fn();
    const { result, unmount } = renderHook(() => {
        const controller = useSheet(onClose);
        useImperativeHandle(controller.sheetRef, () => nativeSheet, []);
        return controller;
    });
    await act(async () => undefined);
    return { controller: result.current, onClose, unmount };
}

afterEach(() => jest.restoreAllMocks());

it('runs the action once on a double tap', async () => {
    const { controller } = await renderSheet(createNativeSheet());
    const action = jest.fn();

    await act(async () => {
        controller.dismissSheet(action);
        controller.dismissSheet(action);
    });

    expect(action).toHaveBeenCalledTimes(1);
});

it('calls onClose when the user swipes the sheet away', async () => {
    const { controller, onClose } = await renderSheet(createNativeSheet());

    controller.handleDidDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClose if the presentation fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const nativeSheet = createNativeSheet();
    nativeSheet.present.mockRejectedValue(new Error('No presenting view controller found'));

    const { onClose } = await renderSheet(nativeSheet);

    expect(onClose).toHaveBeenCalledTimes(1);
});

it('runs the action if the native view no longer exists', async () => {
    const nativeSheet = createNativeSheet();
    nativeSheet.dismiss.mockRejectedValue(new Error('No sheet found with tag 12'));
    const { controller } = await renderSheet(nativeSheet);
    const action = jest.fn();

    await act(async () => controller.dismissSheet(action));

    expect(action).toHaveBeenCalledTimes(1);
});

it('dismisses a sheet that unmounts while open', async () => {
    const nativeSheet = createNativeSheet();
    const { unmount } = await renderSheet(nativeSheet);

    unmount();

    expect(nativeSheet.dismiss).toHaveBeenCalledTimes(1);
});

it('does not dismiss a closed sheet again when it unmounts', async () => {
    const nativeSheet = createNativeSheet();
    const { controller, unmount } = await renderSheet(nativeSheet);
    controller.handleDidDismiss();

    unmount();

    expect(nativeSheet.dismiss).not.toHaveBeenCalled();
});
