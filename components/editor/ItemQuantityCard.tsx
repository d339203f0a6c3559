import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StepperField } from '@/components/ui/StepperField';
import type { Drop } from '@/core/mod/dropSchema';
import type { NumberRange } from '@/core/mod/numberRange';
import { useItemName } from '@/hooks/useItemName';
import { useTranslate } from '@/hooks/useTranslate';

import { ItemRow } from './ItemRow';
import { RemoveButton } from './RemoveButton';

type ItemQuantity = Pick<Drop, 'item' | 'minCount' | 'maxCount'>;

type ItemQuantityCardProps<Value> = PropsWithChildren<{
    value: Value;
    countRange: NumberRange;
    onChange: (value: Value) => void;
    onRemove: () => void;
}>;

/** Edits an item and the limits of its random count. `children` holds the control for its probability. */
export function ItemQuantityCard<Value extends ItemQuantity>({
    value,
    countRange,
    onChange,
    onRemove,
    children,
}: ItemQuantityCardProps<Value>) {
    const translate = useTranslate();
    const itemName = useItemName(value.item);

    return (
        <Card style={styles.card}>
            <ItemRow
                item={value.item}
                subtitle={translate('common.tapToChange')}
                trailing={<RemoveButton name={itemName} onPress={onRemove} />}
                onChange={(item) => onChange({ ...value, item })}
            />
            <Row style={styles.counts}>
                <StepperField
                    label={translate('drop.minCount')}
                    range={countRange}
                    value={value.minCount}
                    onChange={(minCount) => onChange({ ...value, minCount })}
                />
                <StepperField
                    label={translate('drop.maxCount')}
                    range={countRange}
                    value={value.maxCount}
                    onChange={(maxCount) => onChange({ ...value, maxCount })}
                />
            </Row>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    counts: { paddingHorizontal: 12 },
});
