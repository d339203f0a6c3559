import { Notice } from '@/components/ui/Notice';
import { MAX_DROP_ENTRY_COUNT, type Drop } from '@/core/mod/dropSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { AddItemButton } from './AddItemButton';
import { DropCard } from './DropCard';
import { FormField } from './EditorForm';

type DropFieldsProps = { drops: Drop[]; emptyText: string; onChange: (drops: Drop[]) => void };

export function DropFields({ drops, emptyText, onChange }: DropFieldsProps) {
    const translate = useTranslate();

    return (
        <>
            {drops.length === 0 && <Notice tone="info" text={emptyText} />}
            {drops.map((drop, index) => (
                <FormField key={index} name={`drops.${index}`}>
                    <DropCard
                        drop={drop}
                        onChange={(changedDrop) => onChange(drops.with(index, changedDrop))}
                        onRemove={() => onChange(drops.toSpliced(index, 1))}
                    />
                </FormField>
            ))}
            {drops.length < MAX_DROP_ENTRY_COUNT ? (
                <AddItemButton
                    labelId="drop.add"
                    onSelect={(item) => onChange([...drops, { item, minCount: 1, maxCount: 1, chancePercent: 100 }])}
                />
            ) : (
                <Notice tone="info" text={translate('drop.limit', { max: MAX_DROP_ENTRY_COUNT })} />
            )}
        </>
    );
}
