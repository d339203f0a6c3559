import Gem from 'lucide-react-native/icons/gem';

import { ChanceSlider } from '@/components/editor/ChanceSlider';
import { accentColors } from '@/components/ui/theme';
import { SHARD_COUNT_RANGE } from '@/core/mod/mechanic/mechanicSchema';

import { IconSlider } from '../fields/IconSlider';
import { ItemField } from '../fields/ItemField';
import { OptionalMobField } from '../fields/OptionalMobField';
import { RewardField } from '../fields/RewardField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

export function ShardQuestFields({ mechanic }: MechanicProps<'shards'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <ItemField
                name="shard"
                subtitleId="mechanic.shards.shard"
                item={mechanic.shard}
                onChange={(shard) => setFields({ shard })}
            />
            <IconSlider
                labelId="mechanic.shards.shardCount"
                icon={Gem}
                color={accentColors.blue}
                range={SHARD_COUNT_RANGE}
                value={mechanic.shardCount}
                onChange={(shardCount) => setFields({ shardCount })}
            />
            <OptionalMobField
                name="sourceMob"
                subtitleId="mechanic.shards.sourceMob"
                addLabelId="mechanic.shards.addSourceMob"
                mob={mechanic.sourceMob}
                onChange={(sourceMob) => setFields({ sourceMob })}
            />
            {mechanic.sourceMob && (
                <ChanceSlider
                    value={mechanic.dropChancePercent}
                    onChange={(dropChancePercent) => setFields({ dropChancePercent })}
                />
            )}
            <RewardField mechanic={mechanic} />
        </>
    );
}
