import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a vibration motor can reject these calls, which needs no handling.

export function playSelectionHaptic(): void {
    void attemptAsync(selectionAsync);
}

export function playSuccessHaptic(): void {
    void attemptAsync(() => notificationAsync(NotificationFeedbackType.Success));
}
