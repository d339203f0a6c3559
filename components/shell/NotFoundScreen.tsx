import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { SquareImage } from '@/components/ui/SquareImage';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslate } from '@/hooks/useTranslate';

import { AppHeader } from './AppHeader';
import { Screen } from './Screen';

export function NotFoundScreen() {
    const translate = useTranslate();

    return (
        <Screen header={<AppHeader title={translate('app.name')} />}>
            <StateMessage
                illustration={
                    <Illustration>
                        <SquareImage source={MOB_IMAGES.ghost} size={140} />
                    </Illustration>
                }
                title={translate('notFound.title')}
                description={translate('notFound.description')}
            >
                <Button
                    label={translate('myMods.open')}
                    icon={Package}
                    variant="primary"
                    onPress={() => router.dismissTo('/mods')}
                />
            </StateMessage>
        </Screen>
    );
}
