import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Leaves room for an input's error notice.
const KEYBOARD_OFFSET = 72;

/**
 * Returns the `bottomOffset` of a `KeyboardAwareScrollView`. While the keyboard opens, that view scrolls by the input's
 * position from before the editor's preview collapsed, so any offset can push the input under the header. A change of
 * `bottomOffset` makes it measure the input again.
 */
export function useKeyboardOffset(): number {
    const [offset, setOffset] = useState(0);

    useEffect(() => {
        const subscriptions = [
            KeyboardEvents.addListener('keyboardDidShow', () => setOffset(KEYBOARD_OFFSET)),
            KeyboardEvents.addListener('keyboardDidHide', () => setOffset(0)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return offset;
}
