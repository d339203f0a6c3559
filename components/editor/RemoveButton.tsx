import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useTranslate } from '@/hooks/useTranslate';

type RemoveButtonProps = { name: string; onPress: () => void };

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores the second tap of a double tap: in a list keyed by index, the next entry takes over this button. */
export function RemoveButton({ name, onPress }: RemoveButtonProps) {
    const translate = useTranslate();
    const pressedAtMsRef = useRef(0);

    function handlePress(): void {
        if (Date.now() - pressedAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
        pressedAtMsRef.current = Date.now();
        onPress();
    }

    return (
        <IconButton label={translate('common.remove', { name })} icon={Trash} variant="muted" onPress={handlePress} />
    );
}
