import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './renderApp';

const POINTS_PER_TEXEL = 10;
const MARGIN_POINTS = 8;

/** Gives the flat canvas the size at which `touchTexel` addresses a square texture of `sizePx`. */
export function layOutFlatCanvas(sizePx) {
    const size = sizePx * POINTS_PER_TEXEL + 2 * MARGIN_POINTS;
    fireEvent(screen.getByLabelText(/^Your picture/), 'layout', {
        nativeEvent: { layout: { width: size, height: size } },
    });
}

/** Sends one finger's event at the centre of a texel. `phase` is Down, Move, Up or Cancelled. */
export async function touchTexel(phase, column, row) {
    const [x, y] = [column, row].map((index) => MARGIN_POINTS + (index + 0.5) * POINTS_PER_TEXEL);
    const { handlers } = getByGestureTestId('paint-gesture') as GestureType;
    act(() => handlers[`onTouches${phase}`]({ allTouches: [{ x, y, absoluteX: x }] }));
    await flushUpdates();
}

export async function tapTexel(column, row) {
    await touchTexel('Down', column, row);
    await touchTexel('Up', column, row);
}
