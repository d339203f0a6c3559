import type { Catalog } from '@/components/common/CatalogBrowser';
import { EffectIcon } from '@/components/common/EffectIcon';
import { EFFECT_IDS, isHarmfulEffect, type EffectId } from '@/core/mod/effectSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { CatalogSheet, type PickerSheetProps } from './CatalogSheet';

const CATEGORIES = ['helpful', 'harmful'] as const;

export function EffectPickerSheet(props: PickerSheetProps<EffectId>) {
    const translate = useTranslate();
    const catalog: Catalog<EffectId> = {
        isCompact: true,
        searchLabel: translate('effectPicker.search'),
        categories: CATEGORIES.map((value) => ({ value, label: translate(`effectPicker.${value}`) })),
        entries: EFFECT_IDS.map((effectId) => ({
            key: effectId,
            value: effectId,
            label: translate(`effect.${effectId}`),
            keywords: translate(`effect.${effectId}.description`),
            categories: [isHarmfulEffect(effectId) ? 'harmful' : 'helpful'],
            renderImage: (size) => <EffectIcon effectId={effectId} size={size} />,
        })),
    };

    return <CatalogSheet catalog={catalog} {...props} />;
}
