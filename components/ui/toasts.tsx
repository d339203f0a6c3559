import { toast } from 'sonner-native';

import { announceText } from './announcements';
import { Toast } from './Toast';

const UNDO_DURATION_MS = 5000;

export function showToast(text: string, tone: 'success' | 'error' = 'success'): void {
    announceText(text);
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

    announceText(text);
    const toastId = toast.custom(<Toast text={text} tone="success" onUndo={handleUndo} />, {
        duration: UNDO_DURATION_MS,
    });
}
