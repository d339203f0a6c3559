import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CatalogBrowser } from '@/components/common/CatalogBrowser';
import { useMobBaseCatalog } from '@/components/common/useMobBaseCatalog';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { createMob } from '@/core/mod/mob/mobEdits';
import { useTranslate } from '@/hooks/useTranslate';

type MobBasePickerProps = { modId?: string };

export function MobBasePicker({ modId }: MobBasePickerProps) {
    const translate = useTranslate();
    const insets = useSafeAreaInsets();
    const catalog = useMobBaseCatalog();
    const openNewElement = useOpenNewElement(modId);

    return (
        <Screen header={<AppHeader title={translate('mobPicker.title')} />}>
            <CatalogBrowser
                catalog={catalog}
                bottomInset={insets.bottom}
                onSelect={(baseId) => openNewElement((context) => [createMob(baseId, context)])}
            />
        </Screen>
    );
}
