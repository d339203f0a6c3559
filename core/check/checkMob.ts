import { createElementEdit } from '@/core/mod/elementEdits';
import { isMob } from '@/core/mod/mob/isMob';
import { applyDefaultSkin, DEFAULT_MOB_SETTINGS } from '@/core/mod/mob/mobEdits';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Edit } from '@/core/mod/modEdit';
import type { MessageId } from '@/core/text/message';

import { checkDrops } from './checkDrops';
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
    return {
        severity: 'error',
        field: 'model',
        titleId: 'problem.emptyBody.title',
        detailId: 'problem.emptyBody.detail',
    };
}

function checkSkin(mob: Mob): ElementProblem | null {
    if (mob.model.parts.length === 0) return null;
    if (mob.skin !== null && mob.skin.opacity !== 'transparent') return null;
    const problem = { field: 'skin', fix: createFix(mob, 'common.useDefaultTexture', applyDefaultSkin) };
    return mob.skin === null
        ? {
              ...problem,
              severity: 'error',
              titleId: 'problem.missingSkin.title',
              detailId: 'problem.missingSkin.detail',
          }
        : {
              ...problem,
              severity: 'warning',
              titleId: 'problem.transparentSkin.title',
              detailId: 'problem.transparentSkin.detail',
          };
}

function checkSpeed(mob: Mob): ElementProblem | null {
    if (mob.speedBps <= MAX_RECOMMENDED_SPEED_BPS) return null;
    return {
        severity: 'warning',
        field: 'speedBps',
        titleId: 'problem.highSpeed.title',
        detailId: 'problem.highSpeed.detail',
        values: { speedBps: mob.speedBps, maxSpeedBps: MAX_RECOMMENDED_SPEED_BPS },
        fix: createFix(mob, 'problem.highSpeed.fix', (draft) => (draft.speedBps = MAX_RECOMMENDED_SPEED_BPS)),
    };
}

function checkDaylightBurning(mob: Mob): ElementProblem | null {
    if (!mob.burnsInDaylight || !mob.isFireImmune) return null;
    return {
        severity: 'warning',
        field: 'burnsInDaylight',
        titleId: 'problem.immuneToDaylight.title',
        detailId: 'problem.immuneToDaylight.detail',
        fix: createFix(mob, 'problem.immuneToDaylight.fix', (draft) => (draft.isFireImmune = false)),
    };
}

function checkAttackStyle(mob: Mob): ElementProblem | null {
    if (mob.behavior === 'peaceful' && mob.attackStyle !== 'melee') {
        return {
            severity: 'warning',
            field: 'behavior',
            titleId: 'problem.peacefulAttacker.title',
            detailId: 'problem.peacefulAttacker.detail',
            fix: createFix(mob, 'problem.peacefulAttacker.fix', (draft) => (draft.behavior = 'neutral')),
        };
    }
    if (mob.attackStyle === 'explode' && (mob.behavior === 'tameable' || mob.isRideable)) {
        return {
            severity: 'warning',
            field: 'attackStyle',
            titleId: 'problem.explodingCompanion.title',
            detailId: 'problem.explodingCompanion.detail',
            fix: createFix(mob, 'problem.explodingCompanion.fix', (draft) => (draft.attackStyle = 'melee')),
        };
    }
    return null;
}

function checkDamage(mob: Mob): ElementProblem | null {
    if (mob.behavior !== 'hostile' || mob.attackDamage > 0) return null;
    const { attackDamage } = DEFAULT_MOB_SETTINGS;
    return {
        severity: 'warning',
        field: 'attackDamage',
        titleId: 'problem.zeroDamage.title',
        detailId: 'problem.zeroDamage.detail',
        values: { attackDamage },
        fix: createFix(mob, 'problem.zeroDamage.fix', (draft) => (draft.attackDamage = attackDamage)),
    };
}

function checkMount(mob: Mob): ElementProblem | null {
    if (!mob.isRideable || mob.speedBps > 0) return null;
    return {
        severity: 'warning',
        field: 'speedBps',
        titleId: 'problem.stationaryMount.title',
        detailId: 'problem.stationaryMount.detail',
        fix: createFix(mob, 'problem.stationaryMount.fix', (draft) => (draft.speedBps = DEFAULT_MOB_SETTINGS.speedBps)),
    };
}

function checkSpawning(mob: Mob): ElementProblem | null {
    if (!mob.spawnsNaturally || mob.spawnBiomes.length > 0) return null;
    return {
        severity: 'warning',
        field: 'spawnBiomes',
        titleId: 'problem.noSpawnBiomes.title',
        detailId: 'problem.noSpawnBiomes.detail',
    };
}
