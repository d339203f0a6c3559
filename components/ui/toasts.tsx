import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { Toast } from './Toast';

const UNDO_DURATION_MS = 5000;

export function showToast(text: string, tone: 'success' | 'error' = 'success'): void {
    AccessibilityInfo.announceForAccessibility(text);
    toast.custom(<Toast text={text} tone={tone} />);
}

export function showUndoToast(text: string, onUndo: () => void): void {
    let isUndone = false;

    function handleUndo(): void {
        if (isUndone) return;
        isUndone = true;
        toast.dismiss(toastId);
        onUndo();
    }

    AccessibilityInfo.announceForAccessibility(text);
    const toastId = toast.custom(<Toast text={text} tone="success" onUndo={handleUndo} />, {
        duration: UNDO_DURATION_MS,
    });
}
