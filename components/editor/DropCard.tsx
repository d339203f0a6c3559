import { DROP_QUANTITY_RANGE, type Drop } from '@/core/mod/dropSchema';

import { ChanceSlider } from './ChanceSlider';
import { ItemQuantityCard } from './ItemQuantityCard';

type DropCardProps = { drop: Drop; onChange: (drop: Drop) => void; onRemove: () => void };

export function DropCard({ drop, onChange, onRemove }: DropCardProps) {
    return (
        <ItemQuantityCard value={drop} countRange={DROP_QUANTITY_RANGE} onChange={onChange} onRemove={onRemove}>
            <ChanceSlider
                value={drop.chancePercent}
                onChange={(chancePercent) => onChange({ ...drop, chancePercent })}
            />
        </ItemQuantityCard>
    );
}
