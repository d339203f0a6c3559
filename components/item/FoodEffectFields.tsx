import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { EffectCard } from '@/components/editor/EffectCard';
import { RemoveButton } from '@/components/editor/RemoveButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { MAX_FOOD_EFFECT_COUNT, type Food } from '@/core/mod/item/itemSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { EffectPickerSheet } from '@/sheets/EffectPickerSheet';

import { useEditItem, type ItemProps } from './useEditItem';

export function FoodEffectFields({ item }: ItemProps<Food>) {
    const translate = useTranslate();
    const { setFields } = useEditItem(item);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { effects } = item;

    return (
        <>
            {effects.length === 0 && <Notice tone="info" text={translate('foodEffects.none')} />}
            {effects.map((effect, index) => (
                <EffectCard
                    key={index}
                    effect={effect}
                    trailing={
                        <RemoveButton
                            name={translate(`effect.${effect.effectId}`)}
                            onPress={() => setFields({ effects: effects.toSpliced(index, 1) })}
                        />
                    }
                    onChange={(changedEffect) => setFields({ effects: effects.with(index, changedEffect) })}
                />
            ))}
            {effects.length < MAX_FOOD_EFFECT_COUNT ? (
                <Button label={translate('foodEffects.add')} icon={Plus} onPress={() => setIsPickerOpen(true)} />
            ) : (
                <Notice tone="info" text={translate('foodEffects.limit', { max: MAX_FOOD_EFFECT_COUNT })} />
            )}
            {isPickerOpen && (
                <EffectPickerSheet
                    title={translate('effectPicker.title')}
                    onSelect={(effectId) =>
                        setFields({ effects: [...effects, { effectId, durationSeconds: 30, level: 1 }] })
                    }
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
