import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './renderApp';

export function getPlan() {
    return screen.getByLabelText(/^Plan of floor/);
}

export async function layOutPlan() {
    fireEvent(getPlan(), 'layout', { nativeEvent: { layout: { width: 360, height: 360 } } });
    await flushUpdates();
}

export async function tapPlanCenter() {
    await layOutPlan();
    act(() => fireGestureHandler(getByGestureTestId('plan-tap'), [{ x: 181, y: 181 }]));
    await flushUpdates();
}

export async function performPlanActions(...actionNames) {
    for (const actionName of actionNames) {
        fireEvent(getPlan(), 'accessibilityAction', { nativeEvent: { actionName } });
        await flushUpdates();
    }
}
