import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';
import { MobPickerSheet } from '@/sheets/MobPickerSheet';

type AddMobButtonProps = { labelId: MessageId; onSelect: (mob: Reference) => void };

export function AddMobButton({ labelId, onSelect }: AddMobButtonProps) {
    const translate = useTranslate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <Button label={translate(labelId)} icon={Plus} onPress={() => setIsPickerOpen(true)} />
            {isPickerOpen && (
                <MobPickerSheet
                    title={translate('mobPicker.pickMob')}
                    onSelect={onSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
