import { deriveName } from '@/core/mod/identifiers';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { buildAnimations } from '@/core/model/animation/buildAnimations';

import { buildLootTable, getLootTablePath } from '../buildLootTable';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import type { PackContent, PackFiles } from '../packContent';
import { compileAppearance } from './appearance/compileAppearance';
import { getProjectileStyle } from './behavior/attack';
import { buildMobFragments } from './behavior/buildMobFragments';
import { buildSoundsFile } from './buildSoundsFile';
import { buildSpawnRules, hasSpawnRules } from './buildSpawnRules';
import { compileProjectile } from './compileProjectile';
import { buildEntityFile, type EntityFragment } from './entityFragment';
import { measureModel } from './measureModel';

const JOIN_SPAWN_EGG_COUNT = 4;

/** `extraFragments` are merged after the mob's own, so their values win. */
export function compileMob(mob: Mob, context: CompileContext, extraFragments: EntityFragment[] = []): PackContent {
    const name = context.getName(mob.id);
    const identifier = `${context.namespace}:${name}`;
    const metrics = measureModel(mob.model.parts);
    const fragments = [...buildMobFragments(mob, metrics, context), ...extraFragments];
    const appearance = compileAppearance(
        {
            name,
            model: mob.model,
            metrics,
            scale: mob.scale,
            texturePng: context.getTexturePng(mob.skin),
            animations: buildAnimations(mob.model.parts),
            spawnEggColors: mob.skin,
        },
        context,
    );
    return combinePackContents([
        {
            behaviorFiles: buildBehaviorFiles(mob, fragments, context),
            resourceFileFragments: { 'sounds.json': buildSoundsFile(mob, identifier) },
            langEntries: buildLangEntries(mob, identifier, context),
            joinStacks: [{ itemId: deriveName(identifier, 'spawn_egg'), count: JOIN_SPAWN_EGG_COUNT }],
        },
        appearance,
        compileMobProjectile(mob, context),
    ]);
}

function buildBehaviorFiles(mob: Mob, fragments: EntityFragment[], context: CompileContext): PackFiles {
    const { namespace } = context;
    const name = context.getName(mob.id);
    const identifier = `${namespace}:${name}`;
    const fileName = `${namespace}_${name}.json`;
    const lootTable = buildLootTable(mob.drops, context);
    const lootTablePath = getLootTablePath(namespace, name);
    const hasLoot = lootTable.pools.length > 0;
    const lootFragment = hasLoot ? { components: { 'minecraft:loot': { table: lootTablePath } } } : {};
    return {
        [`entities/${fileName}`]: buildEntityFile({ identifier, hasSpawnEgg: true }, [lootFragment, ...fragments]),
        ...(hasLoot && { [lootTablePath]: lootTable }),
        ...(hasSpawnRules(mob) && { [`spawn_rules/${fileName}`]: buildSpawnRules(mob, identifier) }),
    };
}

function compileMobProjectile(mob: Mob, context: CompileContext): PackContent {
    const style = getProjectileStyle(mob);
    if (style === null) return {};
    const name = deriveName(context.getName(mob.id), 'projectile');
    return compileProjectile(
        { name, displayName: context.getDisplayName(mob), style, damage: mob.attackDamage },
        context,
    );
}

function buildLangEntries(mob: Mob, identifier: string, context: CompileContext): Record<string, string> {
    const displayName = context.getDisplayName(mob);
    const dismountHint = context.translate('game.dismountHint');
    return {
        [`entity.${identifier}.name`]: displayName,
        [`item.spawn_egg.entity.${identifier}.name`]: displayName,
        ...(mob.isRideable && {
            [`action.hint.exit.${identifier}`]: dismountHint,
            [`action.hint.exit.console.${identifier}`]: dismountHint,
            [`action.hint.exit.scheme.${identifier}`]: dismountHint,
        }),
    };
}
