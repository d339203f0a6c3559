import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import UserX from 'lucide-react-native/icons/user-x';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { RowGroup } from '@/components/ui/RowGroup';
import { SquareImage } from '@/components/ui/SquareImage';
import { TitledSection } from '@/components/ui/TitledSection';
import { useTranslate } from '@/hooks/useTranslate';

import { getAppVersion } from './appInfo';

const PRIVACY_TOPICS = [
    { topic: 'storage', icon: Smartphone },
    { topic: 'account', icon: UserX },
    { topic: 'tracking', icon: EyeOff },
    { topic: 'ads', icon: Tv },
] as const;

export function AboutScreen() {
    const translate = useTranslate();

    return (
        <Screen header={<AppHeader title={translate('about.title')} />}>
            <ScrollingBody>
                <MessageBlock
                    illustration={
                        <Illustration>
                            <SquareImage source={INTERFACE_IMAGES.logo} size={64} />
                        </Illustration>
                    }
                    title={translate('app.name')}
                    description={translate('mod.version', { version: getAppVersion() })}
                />
                <Card>
                    <AppText variant="caption" isCentered>
                        {translate('about.disclaimer')}
                    </AppText>
                </Card>
                <TitledSection title={translate('about.privacy')}>
                    <RowGroup>
                        {PRIVACY_TOPICS.map(({ topic, icon }) => (
                            <DetailRow
                                key={topic}
                                leading={<IconBadge icon={icon} tone="info" size={44} />}
                                title={translate(`about.privacy.${topic}.title`)}
                                subtitle={translate(`about.privacy.${topic}.description`)}
                            />
                        ))}
                    </RowGroup>
                </TitledSection>
                <RowGroup>
                    <ListRow
                        title={translate('licenses.title')}
                        subtitle={translate('licenses.hint')}
                        leading={<IconBadge icon={Scale} tone="neutral" size={44} />}
                        onPress={() => router.navigate('/licenses')}
                    />
                </RowGroup>
            </ScrollingBody>
        </Screen>
    );
}
