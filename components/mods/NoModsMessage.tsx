import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { SquareImage } from '@/components/ui/SquareImage';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

export function NoModsMessage() {
    const translate = useTranslate();
    const { isShort } = useWindowSizeClass();

    return (
        <StateMessage
            illustration={
                isShort ? (
                    <SquareImage source={MOB_IMAGES.slime} size={84} style={styles.compactImage} />
                ) : (
                    <Illustration>
                        <SquareImage source={INTERFACE_IMAGES.sword} size={52} style={styles.sword} />
                        <SquareImage source={MOB_IMAGES.slime} size={112} style={styles.slime} />
                        <SquareImage source={MOB_IMAGES.bee} size={64} style={styles.bee} />
                    </Illustration>
                )
            }
            title={translate('myMods.empty.title')}
            description={translate('myMods.empty.description')}
        >
            <Button
                label={translate('tab.create')}
                icon={Plus}
                variant="primary"
                onPress={() => router.navigate('/')}
            />
            <Button
                label={translate('restore.hint')}
                variant="link"
                size="small"
                onPress={() => router.navigate('/restore')}
            />
        </StateMessage>
    );
}

const styles = StyleSheet.create({
    compactImage: { alignSelf: 'center' },
    sword: { position: 'absolute', left: 28, top: 16 },
    slime: { marginVertical: 12 },
    bee: { position: 'absolute', right: 24, top: 0 },
});
