import Dices from 'lucide-react-native/icons/dices';

import { CatalogBrowser } from '@/components/common/CatalogBrowser';
import { useMobBaseCatalog } from '@/components/common/useMobBaseCatalog';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { ActionBar } from '@/components/shell/ActionBar';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { generateRandomMob } from '@/core/mod/mob/generateRandomMob';
import { createMob } from '@/core/mod/mob/mobEdits';
import { useTranslate } from '@/hooks/useTranslate';

type MobBasePickerProps = { modId?: string };

export function MobBasePicker({ modId }: MobBasePickerProps) {
    const translate = useTranslate();
    const catalog = useMobBaseCatalog();
    const openNewElement = useOpenNewElement(modId);

    return (
        <Screen header={<AppHeader title={translate('mobPicker.title')} />}>
            <CatalogBrowser
                catalog={catalog}
                onSelect={(baseId) => openNewElement((context) => [createMob(baseId, context)])}
            />
            <ActionBar>
                <Button
                    isFlexible
                    label={translate('randomMob.generate')}
                    icon={Dices}
                    variant="primary"
                    onPress={() => openNewElement((context) => [generateRandomMob(context, Math.random)])}
                />
            </ActionBar>
        </Screen>
    );
}
