import { createElementEdit } from '@/core/mod/elementEdits';
import { isMob } from '@/core/mod/mob/isMob';
import { applyDefaultSkin, DEFAULT_MOB_SETTINGS } from '@/core/mod/mob/mobEdits';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Edit } from '@/core/mod/modEdit';
import type { MessageId } from '@/core/text/message';

import { checkDrops } from './checkDrops';
import { createError, createWarning } from './createProblem';
import type { ElementProblem } from './problem';

const MAX_RECOMMENDED_SPEED_BPS = 10;

export function checkMob(mob: Mob): ElementProblem[] {
    const rules = [
        checkBody,
        checkSkin,
        checkSpeed,
        checkDaylightBurning,
        checkAttackStyle,
        checkDamage,
        checkMount,
        checkSpawning,
    ];
    return [...rules.flatMap((checkRule) => checkRule(mob) ?? []), ...checkDrops(mob)];
}

function createFix(mob: Mob, labelId: MessageId, edit: Edit<Mob>): ElementProblem['fix'] {
    return { labelId, edit: createElementEdit(mob.id, isMob, edit) };
}

function checkBody(mob: Mob): ElementProblem | null {
    if (mob.model.parts.length > 0) return null;
    return createError('emptyBody', 'model');
}

function checkSkin(mob: Mob): ElementProblem | null {
    if (mob.model.parts.length === 0) return null;
    if (mob.skin !== null && mob.skin.opacity !== 'transparent') return null;
    const problem = mob.skin === null ? createError('missingSkin', 'skin') : createWarning('transparentSkin', 'skin');
    return { ...problem, fix: createFix(mob, 'common.useDefaultTexture', applyDefaultSkin) };
}

function checkSpeed(mob: Mob): ElementProblem | null {
    if (mob.speedBps <= MAX_RECOMMENDED_SPEED_BPS) return null;
    return {
        ...createWarning('highSpeed', 'speedBps'),
        values: { speedBps: mob.speedBps, maxSpeedBps: MAX_RECOMMENDED_SPEED_BPS },
        fix: createFix(mob, 'problem.highSpeed.fix', (draft) => (draft.speedBps = MAX_RECOMMENDED_SPEED_BPS)),
    };
}

function checkDaylightBurning(mob: Mob): ElementProblem | null {
    if (!mob.burnsInDaylight || !mob.isFireImmune) return null;
    return {
        ...createWarning('immuneToDaylight', 'burnsInDaylight'),
        fix: createFix(mob, 'problem.immuneToDaylight.fix', (draft) => (draft.isFireImmune = false)),
    };
}

function checkAttackStyle(mob: Mob): ElementProblem | null {
    if (mob.behavior === 'peaceful' && mob.attackStyle !== 'melee') {
        return {
            ...createWarning('peacefulAttacker', 'behavior'),
            fix: createFix(mob, 'problem.peacefulAttacker.fix', (draft) => (draft.behavior = 'neutral')),
        };
    }
    if (mob.attackStyle === 'explode' && (mob.behavior === 'tameable' || mob.isRideable)) {
        return {
            ...createWarning('explodingCompanion', 'attackStyle'),
            fix: createFix(mob, 'problem.explodingCompanion.fix', (draft) => (draft.attackStyle = 'melee')),
        };
    }
    return null;
}

function checkDamage(mob: Mob): ElementProblem | null {
    if (mob.behavior !== 'hostile' || mob.attackDamage > 0) return null;
    const { attackDamage } = DEFAULT_MOB_SETTINGS;
    return {
        ...createWarning('zeroDamage', 'attackDamage'),
        values: { attackDamage },
        fix: createFix(mob, 'problem.zeroDamage.fix', (draft) => (draft.attackDamage = attackDamage)),
    };
}

function checkMount(mob: Mob): ElementProblem | null {
    if (!mob.isRideable || mob.speedBps > 0) return null;
    return {
        ...createWarning('stationaryMount', 'speedBps'),
        fix: createFix(mob, 'problem.stationaryMount.fix', (draft) => (draft.speedBps = DEFAULT_MOB_SETTINGS.speedBps)),
    };
}

function checkSpawning(mob: Mob): ElementProblem | null {
    if (!mob.spawnsNaturally || mob.spawnBiomes.length > 0) return null;
    return createWarning('noSpawnBiomes', 'spawnBiomes');
}
