import { useState, type ReactNode } from 'react';

import { EffectIcon } from '@/components/common/EffectIcon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { EffectId } from '@/core/mod/effectSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { EffectPickerSheet } from '@/sheets/EffectPickerSheet';

type EffectRowProps = {
    effectId: EffectId;
    /** What the effect is for. Defaults to what it does. */
    subtitle?: string;
    trailing?: ReactNode;
    onChange: (effectId: EffectId) => void;
};

/** Shows an effect, and opens the effect picker to replace it. */
export function EffectRow({ effectId, subtitle, trailing, onChange }: EffectRowProps) {
    const translate = useTranslate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <RowGroup>
                <ListRow
                    title={translate(`effect.${effectId}`)}
                    subtitle={subtitle ?? translate(`effect.${effectId}.description`)}
                    leading={<EffectIcon effectId={effectId} size={44} />}
                    trailing={trailing}
                    onPress={() => setIsPickerOpen(true)}
                />
            </RowGroup>
            {isPickerOpen && (
                <EffectPickerSheet
                    title={translate('effectPicker.title')}
                    selectedKey={effectId}
                    onSelect={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
