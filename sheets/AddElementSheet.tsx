import { CategoryTiles } from '@/components/common/CategoryTiles';
import { Sheet } from '@/components/ui/Sheet';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type AddElementSheetProps = { onSelect: (category: ElementCategory) => void; onClose: () => void };

export function AddElementSheet({ onSelect, onClose }: AddElementSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('create.title')}>
            <CategoryTiles onSelect={(category) => sheet.dismissSheet(() => onSelect(category))} />
        </Sheet>
    );
}
