import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';

import { BrandHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/context/LocaleContext';
import { useTranslate } from '@/hooks/useTranslate';
import { LanguageSheet } from '@/sheets/LanguageSheet';

import { BackupCard } from './BackupCard';

const ICON_SIZE = 44;

export function ProfileScreen() {
    const translate = useTranslate();
    const locale = useLocale();
    const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

    return (
        <Screen header={<BrandHeader />} band={<PageTitle title={translate('tab.profile')} />}>
            <ScrollingBody>
                <RowGroup>
                    <ListRow
                        title={translate('language.title')}
                        subtitle={locale.nativeName}
                        leading={<IconBadge icon={Languages} tone="info" size={ICON_SIZE} />}
                        onPress={() => setIsLanguageSheetOpen(true)}
                    />
                </RowGroup>
                <RowGroup>
                    <BackupCard />
                    <ListRow
                        title={translate('restore.title')}
                        subtitle={translate('restore.hint')}
                        leading={<IconBadge icon={ArchiveRestore} tone="success" size={ICON_SIZE} />}
                        onPress={() => router.navigate('/restore')}
                    />
                </RowGroup>
                <RowGroup>
                    <ListRow
                        title={translate('idea.title')}
                        subtitle={translate('idea.hint')}
                        leading={<IconBadge icon={Lightbulb} tone="warning" size={ICON_SIZE} />}
                        onPress={() => router.navigate('/idea')}
                    />
                    <ListRow
                        title={translate('about.title')}
                        subtitle={translate('about.hint')}
                        leading={<IconBadge icon={Info} tone="neutral" size={ICON_SIZE} />}
                        onPress={() => router.navigate('/about')}
                    />
                </RowGroup>
            </ScrollingBody>
            {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
        </Screen>
    );
}
