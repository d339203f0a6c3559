import { deriveName } from '@/core/mod/identifiers';
import { getItemName } from '@/core/mod/item/getItemName';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { buildAnimations, buildSitAnimation } from '@/core/model/animation/buildAnimations';

import { buildLootTable, getLootTablePath } from '../buildLootTable';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { createJoinStack } from '../functions/createJoinStack';
import type { PackContent, PackFiles } from '../packContent';
import { compileAppearance } from './appearance/compileAppearance';
import { getProjectileNames, getProjectileStyle } from './behavior/attack';
import { buildMobFragments } from './behavior/buildMobFragments';
import { canSit } from './behavior/targeting';
import { buildSoundsFile } from './buildSoundsFile';
import { buildSpawnRules, hasSpawnRules } from './buildSpawnRules';
import { compileProjectile } from './compileProjectile';
import { buildEntityFile, type EntityFragment } from './entityFragment';
import { measureModel } from './measureModel';

const JOIN_SPAWN_EGG_COUNT = 4;
const JOIN_TAME_ITEM_COUNT = 32;

/** `extraFragments` are merged after the mob's own, so their values win. */
export function compileMob(mob: Mob, context: CompileContext, extraFragments: EntityFragment[] = []): PackContent {
    const name = context.getName(mob.id);
    const identifier = `${context.namespace}:${name}`;
    const { parts } = mob.model;
    const metrics = measureModel(parts);
    const fragments = [...buildMobFragments(mob, metrics, context), ...extraFragments];
    const appearance = compileAppearance(
        {
            name,
            model: mob.model,
            metrics,
            scale: mob.scale,
            texturePng: context.getTexturePng(mob.skin),
            animations: [...buildAnimations(parts), ...(canSit(mob) ? [buildSitAnimation(parts)] : [])],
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
        compileMobProjectiles(mob, context),
        compileTamingJoinItems(mob, context),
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

function compileMobProjectiles(mob: Mob, context: CompileContext): PackContent {
    const style = getProjectileStyle(mob);
    if (style === null) return {};

    const { wildName, tamedName } = getProjectileNames(context.getName(mob.id));
    const projectile = { displayName: context.getDisplayName(mob), style, damage: mob.attackDamage };
    return combinePackContents([
        compileProjectile({ ...projectile, name: wildName }, context),
        // A pet shoots at the mob that its owner is fighting, so the owner is usually in the line of fire.
        mob.behavior === 'tameable'
            ? compileProjectile({ ...projectile, name: tamedName, ignoresPlayers: true }, context)
            : {},
    ]);
}

function compileTamingJoinItems(mob: Mob, context: CompileContext): PackContent {
    if (mob.behavior !== 'tameable') return {};

    const { mod, translate, getDisplayName } = context;
    const item = getItemName(mob.tameItem, mod, translate);
    return {
        joinStacks: [createJoinStack({ item: mob.tameItem, count: JOIN_TAME_ITEM_COUNT }, context)],
        startHints: [translate('game.tameHint', { name: getDisplayName(mob), item })],
    };
}

function buildLangEntries(mob: Mob, identifier: string, context: CompileContext): Record<string, string> {
    const displayName = context.getDisplayName(mob);
    return {
        [`entity.${identifier}.name`]: displayName,
        [`item.spawn_egg.entity.${identifier}.name`]: displayName,
        ...(mob.isRideable && buildDismountEntries(identifier, context.translate('game.dismountHint'))),
    };
}

function buildDismountEntries(identifier: string, hint: string): Record<string, string> {
    return {
        [`action.hint.exit.${identifier}`]: hint,
        [`action.hint.exit.console.${identifier}`]: hint,
        [`action.hint.exit.scheme.${identifier}`]: hint,
    };
}
