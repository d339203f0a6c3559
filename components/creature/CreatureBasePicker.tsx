import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PLAN_IMAGES } from '@/assets/generated/planImages';
import { CatalogBrowser, type Catalog, type CatalogEntry } from '@/components/common/CatalogBrowser';
import { useMobBaseCatalog } from '@/components/common/useMobBaseCatalog';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { AppHeader } from '@/components/shell/AppHeader';
import { getBodyRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { SquareImage } from '@/components/ui/SquareImage';
import { BODY_PLAN_IDS } from '@/core/catalog/mobs/creaturePlans';
import { createCreature, type CreatureBaseId } from '@/core/mod/creature/createCreature';
import { useTranslate } from '@/hooks/useTranslate';

type CreatureBasePickerProps = { modId?: string };

const PLAN_CATEGORY = 'plan';

export function CreatureBasePicker({ modId }: CreatureBasePickerProps) {
    const translate = useTranslate();
    const insets = useSafeAreaInsets();
    const catalog = useCreatureCatalog();
    const openNewElement = useOpenNewElement(modId, getBodyRoute);

    return (
        <Screen header={<AppHeader title={translate('creature.picker.title')} />}>
            <CatalogBrowser
                catalog={catalog}
                bottomInset={insets.bottom}
                onSelect={(baseId) => openNewElement((context) => [createCreature(baseId, context)])}
            />
        </Screen>
    );
}

/** The body plans, followed by every mob base. */
function useCreatureCatalog(): Catalog<CreatureBaseId> {
    const translate = useTranslate();
    const mobCatalog = useMobBaseCatalog();
    const planEntries = BODY_PLAN_IDS.map((planId): CatalogEntry<CreatureBaseId> => ({
        key: planId,
        value: planId,
        label: translate(`bodyPlan.${planId}`),
        keywords: '',
        categories: [PLAN_CATEGORY],
        renderImage: (size) => <SquareImage source={PLAN_IMAGES[planId]} size={size} />,
    }));

    return {
        searchLabel: mobCatalog.searchLabel,
        categories: [{ value: PLAN_CATEGORY, label: translate('creature.picker.plans') }, ...mobCatalog.categories],
        entries: [...planEntries, ...mobCatalog.entries],
    };
}
