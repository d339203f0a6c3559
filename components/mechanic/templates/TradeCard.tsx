import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';

import { AddItemButton } from '@/components/editor/AddItemButton';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { getTradeCountRange } from '@/core/mod/mechanic/getTradeCountRange';
import { MAX_TRADE_COST_COUNT, type Trade } from '@/core/mod/mechanic/mechanicSchema';
import type { Reference } from '@/core/mod/reference';

import { RemovableCard } from '../fields/RemovableCard';
import { StackField } from '../fields/StackField';

type TradeCardProps = { title: string; trade: Trade; onChange: (trade: Trade) => void; onRemove: () => void };

export function TradeCard({ title, trade: { costs, result }, onChange, onRemove }: TradeCardProps) {
    const mod = useOpenMod();
    const getCountRange = (item: Reference) => getTradeCountRange(item, mod);

    return (
        <RemovableCard title={title} icon={ArrowLeftRight} color={accentColors.green} onRemove={onRemove}>
            <StackField
                subtitleId="mechanic.trader.result"
                stack={result}
                getCountRange={getCountRange}
                onChange={(stack) => onChange({ costs, result: stack })}
            />
            {costs.map((cost, index) => (
                <StackField
                    key={index}
                    subtitleId={index === 0 ? 'mechanic.trader.cost' : 'mechanic.trader.secondCost'}
                    stack={cost}
                    getCountRange={getCountRange}
                    onChange={(stack) => onChange({ costs: costs.with(index, stack), result })}
                    onRemove={index === 0 ? undefined : () => onChange({ costs: costs.toSpliced(index, 1), result })}
                />
            ))}
            {costs.length < MAX_TRADE_COST_COUNT && (
                <View style={styles.addCost}>
                    <AddItemButton
                        labelId="mechanic.trader.addCost"
                        size="small"
                        onSelect={(item) => onChange({ costs: [...costs, { item, count: 1 }], result })}
                    />
                </View>
            )}
        </RemovableCard>
    );
}

const styles = StyleSheet.create({
    addCost: { padding: 8 },
});
