import { getTradeCountRange } from '@/core/mod/mechanic/getTradeCountRange';
import type { MechanicOf, Trade } from '@/core/mod/mechanic/mechanicSchema';
import type { Stack } from '@/core/mod/mechanic/stackSchema';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { snapToRange } from '@/core/mod/numberRange';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { buildPersistenceFragment } from '../mob/behavior/persistence';
import { compileMob } from '../mob/compileMob';
import type { EntityFragment } from '../mob/entityFragment';
import type { PackContent } from '../packContent';

const UNLIMITED_USES = -1;

/** Compiles `mob` as a peaceful trader. It cannot be ridden, because trading and mounting use the same button. */
export function compileTraderMob(mob: Mob, { trades }: MechanicOf<'trader'>, context: CompileContext): PackContent {
    const tablePath = `trading/${context.namespace}/${context.getName(mob.id)}.json`;
    const traderMob: Mob = { ...mob, behavior: 'peaceful', isRideable: false };
    return combinePackContents([
        compileMob(traderMob, context, [buildTradingFragment(mob, tablePath, context), buildPersistenceFragment(mob)]),
        { behaviorFiles: { [tablePath]: buildTradeTable(trades, context) } },
    ]);
}

/** The trading screen is reported to be blank unless a component group adds the table. */
function buildTradingFragment(mob: Mob, tablePath: string, { namespace, getName }: CompileContext): EntityFragment {
    const group = `${namespace}:trading`;
    const nameKey = `entity.${namespace}:${getName(mob.id)}.name`;
    return {
        componentGroups: {
            [group]: {
                'minecraft:economy_trade_table': { table: tablePath, display_name: nameKey, new_screen: true },
                'minecraft:behavior.trade_with_player': { priority: 1 },
                'minecraft:behavior.look_at_trading_player': { priority: 4 },
            },
        },
        events: { 'minecraft:entity_spawned': { add: { component_groups: [group] } } },
    };
}

function buildTradeTable(trades: Trade[], { mod, resolveReference }: CompileContext): object {
    const buildSlot = ({ item, count }: Stack) => ({
        item: resolveReference(item),
        quantity: snapToRange(count, getTradeCountRange(item, mod)),
    });
    const offers = trades.map(({ costs, result }) => ({
        wants: costs.map(buildSlot),
        gives: [buildSlot(result)],
        max_uses: UNLIMITED_USES,
    }));
    return { tiers: [{ total_exp_required: 0, groups: [{ num_to_select: offers.length, trades: offers }] }] };
}
