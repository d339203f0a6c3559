import { StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/editor/ItemRow';
import { RemoveButton } from '@/components/editor/RemoveButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StepperField } from '@/components/ui/StepperField';
import { STACK_COUNT_RANGE, type Stack } from '@/core/mod/mechanic/stackSchema';
import { snapToRange, type NumberRange } from '@/core/mod/numberRange';
import type { Reference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';
import { useItemName } from '@/hooks/useItemName';
import { useTranslate } from '@/hooks/useTranslate';

type StackFieldProps = {
    subtitleId: MessageId;
    stack: Stack;
    getCountRange?: (item: Reference) => NumberRange;
    onChange: (stack: Stack) => void;
    onRemove?: () => void;
};

export function StackField({
    subtitleId,
    stack,
    getCountRange = () => STACK_COUNT_RANGE,
    onChange,
    onRemove,
}: StackFieldProps) {
    const translate = useTranslate();
    const itemName = useItemName(stack.item);

    return (
        <Card role="group" aria-label={itemName} style={styles.card}>
            <View style={styles.item}>
                <ItemRow
                    item={stack.item}
                    subtitle={translate(subtitleId)}
                    trailing={onRemove && <RemoveButton name={itemName} onPress={onRemove} />}
                    onChange={(item) => onChange({ item, count: snapToRange(stack.count, getCountRange(item)) })}
                />
            </View>
            <Row style={styles.count}>
                <StepperField
                    label={translate('mechanic.count')}
                    range={getCountRange(stack.item)}
                    value={stack.count}
                    onChange={(count) => onChange({ ...stack, count })}
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    // On a narrow screen the count wraps below the item.
    card: { padding: 0, gap: 0, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    item: { flexBasis: 200, flexGrow: 100 },
    count: { flexBasis: 152, flexGrow: 1, padding: 8 },
});
