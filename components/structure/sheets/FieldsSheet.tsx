import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type FieldsSheetProps = PropsWithChildren<{ title: string; onClose: () => void }>;

/** A sheet of fields that apply at once, above a Done button. */
export function FieldsSheet({ title, onClose, children }: FieldsSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet
            controller={sheet}
            title={title}
            footer={
                <Button
                    label={translate('common.done')}
                    icon={Check}
                    variant="primary"
                    onPress={() => sheet.dismissSheet()}
                />
            }
        >
            {children}
        </Sheet>
    );
}
