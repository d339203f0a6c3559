import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { StepperField } from '@/components/ui/StepperField';
import { DROP_QUANTITY_RANGE, type Drop } from '@/core/mod/dropSchema';
import { useItemName } from '@/hooks/useItemName';
import { useTranslate } from '@/hooks/useTranslate';

import { ChanceSlider } from './ChanceSlider';
import { ItemRow } from './ItemRow';

type DropCardProps = { drop: Drop; onChange: (drop: Drop) => void; onRemove: () => void };

export function DropCard({ drop, onChange, onRemove }: DropCardProps) {
    const translate = useTranslate();
    const itemName = useItemName(drop.item);

    return (
        <Card style={styles.card}>
            <ItemRow
                item={drop.item}
                subtitle={translate('common.tapToChange')}
                trailing={
                    <IconButton
                        label={translate('common.remove', { name: itemName })}
                        icon={Trash}
                        variant="muted"
                        onPress={onRemove}
                    />
                }
                onChange={(item) => onChange({ ...drop, item })}
            />
            <Row style={styles.counts}>
                <StepperField
                    label={translate('drop.minCount')}
                    range={DROP_QUANTITY_RANGE}
                    value={drop.minCount}
                    onChange={(minCount) => onChange({ ...drop, minCount })}
                />
                <StepperField
                    label={translate('drop.maxCount')}
                    range={DROP_QUANTITY_RANGE}
                    value={drop.maxCount}
                    onChange={(maxCount) => onChange({ ...drop, maxCount })}
                />
            </Row>
            <ChanceSlider
                value={drop.chancePercent}
                onChange={(chancePercent) => onChange({ ...drop, chancePercent })}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    counts: { paddingHorizontal: 12 },
});
