import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { STRUCTURE_IMAGES } from '@/assets/generated/structureImages';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, highlightOutline } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

type NoElementsCardProps = { isHighlighted: boolean; onAdd: () => void };

export function NoElementsCard({ isHighlighted, onAdd }: NoElementsCardProps) {
    const translate = useTranslate();

    return (
        <Card style={[styles.card, isHighlighted && highlightOutline]}>
            <Row gap={16} style={styles.images}>
                <SquareImage source={INTERFACE_IMAGES.sword} size={48} />
                <SquareImage source={MOB_IMAGES.wolf} size={76} />
                <SquareImage source={STRUCTURE_IMAGES.house} size={60} />
            </Row>
            <AppText color={colors.textMuted} isCentered>
                {translate('mod.elements.empty')}
            </AppText>
            <Button label={translate('mod.elements.add')} icon={Plus} variant="primary" onPress={onAdd} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    images: { justifyContent: 'center' },
});
