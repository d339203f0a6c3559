import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';
import { ItemPickerSheet } from '@/sheets/ItemPickerSheet';

type AddItemButtonProps = { labelId: MessageId; size?: 'small'; onSelect: (item: Reference) => void };

export function AddItemButton({ labelId, size, onSelect }: AddItemButtonProps) {
    const translate = useTranslate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <Button label={translate(labelId)} icon={Plus} size={size} onPress={() => setIsPickerOpen(true)} />
            {isPickerOpen && (
                <ItemPickerSheet
                    title={translate('itemPicker.title')}
                    onSelect={onSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
