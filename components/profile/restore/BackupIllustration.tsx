import { StyleSheet } from 'react-native';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { Illustration } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import type { Tone } from '@/components/ui/toneColors';

type BackupIllustrationProps = { tone?: Tone };

export function BackupIllustration({ tone }: BackupIllustrationProps) {
    return (
        <Illustration tone={tone}>
            <Row>
                <SquareImage source={MOB_IMAGES.fox} size={72} style={styles.fox} />
                <SquareImage source={ITEM_IMAGES.chest} size={104} />
                <SquareImage source={MOB_IMAGES.allay} size={72} style={styles.allay} />
            </Row>
        </Illustration>
    );
}

const styles = StyleSheet.create({
    fox: { alignSelf: 'flex-end' },
    allay: { alignSelf: 'flex-start' },
});
