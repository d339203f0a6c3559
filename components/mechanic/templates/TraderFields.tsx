import { AddItemButton } from '@/components/editor/AddItemButton';
import { FormField } from '@/components/editor/EditorForm';
import { Notice } from '@/components/ui/Notice';
import { createTrade } from '@/core/mod/mechanic/createMechanic';
import { MAX_TRADE_COUNT } from '@/core/mod/mechanic/mechanicSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { RoleMobField } from '../fields/RoleMobField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { useRemoveEntry } from '../useRemoveEntry';
import { TradeCard } from './TradeCard';

export function TraderFields({ mechanic }: MechanicProps<'trader'>) {
    const translate = useTranslate();
    const { setFields } = useEditMechanic(mechanic);
    const { trades } = mechanic;
    const removeTrade = useRemoveEntry(mechanic, (trader) => trader.trades, MAX_TRADE_COUNT);
    const getTradeTitle = (index: number) => translate('mechanic.trader.trade', { number: index + 1 });

    return (
        <>
            <RoleMobField mechanic={mechanic} />
            {trades.map((trade, index) => (
                <FormField key={index} name={`trades.${index}`}>
                    <TradeCard
                        title={getTradeTitle(index)}
                        trade={trade}
                        onChange={(changedTrade) => setFields({ trades: trades.with(index, changedTrade) })}
                        onRemove={() => removeTrade(index, getTradeTitle(index))}
                    />
                </FormField>
            ))}
            <FormField name="trades">
                {trades.length < MAX_TRADE_COUNT ? (
                    <AddItemButton
                        labelId="mechanic.trader.addTrade"
                        onSelect={(item) => setFields({ trades: [...trades, createTrade(item)] })}
                    />
                ) : (
                    <Notice tone="info" text={translate('mechanic.trader.limit', { max: MAX_TRADE_COUNT })} />
                )}
            </FormField>
            <Notice tone="info" text={translate('mechanic.trader.respawnNotice')} />
        </>
    );
}
