import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SliderField } from '@/components/ui/SliderField';
import { RESULT_COUNT_RANGE } from '@/core/mod/recipe/recipeSchema';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type ResultCountSheetProps = { resultCount: number; onChange: (resultCount: number) => void; onClose: () => void };

export function ResultCountSheet({ resultCount, onChange, onClose }: ResultCountSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('recipe.resultCount.title')}>
            <SliderField
                label={translate('recipe.resultCount.label')}
                range={RESULT_COUNT_RANGE}
                curveExponent={2}
                value={resultCount}
                formatValue={(count) => translate('recipe.resultCount.value', { count })}
                onChange={onChange}
            />
            <Button label={translate('common.close')} variant="primary" onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
