import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { MECHANIC_IMAGES } from '@/assets/generated/mechanicImages';
import { DEFAULT_ENEMY } from '@/core/mod/mechanic/createMechanic';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import type { Action, Trigger } from '@/core/mod/mechanic/ruleSchema';

import { ACTION_ICONS, TRIGGER_ICONS } from './rule/ruleIcons';
import type { Picture } from './ScenePicture';

/** One large picture with smaller ones on either side. */
type Scene = { left: Picture[]; center: Picture; right: Picture[] };

const PROJECTILE_IMAGES = {
    fireball: ITEM_IMAGES.fire_charge,
    arrow: ITEM_IMAGES.arrow,
    snowball: ITEM_IMAGES.snowball,
    egg: ITEM_IMAGES.egg,
    windCharge: ITEM_IMAGES.wind_charge,
};

export function buildScene(mechanic: Mechanic): Scene {
    switch (mechanic.template) {
        case 'necromancer': {
            const minions = mechanic.minionsPerPhase > 0 ? [{ mob: mechanic.minion }] : [];
            return createSymmetricScene({ mob: mechanic.mob }, minions);
        }
        case 'shards':
            return {
                left: mechanic.sourceMob ? [{ mob: mechanic.sourceMob }] : [],
                center: { item: mechanic.shard, count: mechanic.shardCount },
                right: [mechanic.reward],
            };
        case 'nightWaves':
            return {
                left: [{ image: MECHANIC_IMAGES.moon }],
                center: { mob: mechanic.mob, count: mechanic.mobsPerWave },
                right: [mechanic.reward],
            };
        case 'hunt':
            return {
                left: [{ image: ITEM_IMAGES.bow }],
                center: mechanic.target
                    ? { mob: mechanic.target, count: mechanic.killCount }
                    : { image: ITEM_IMAGES.compass },
                right: [mechanic.reward],
            };
        case 'fireSword':
            return createSymmetricScene({ item: mechanic.item }, [{ image: MECHANIC_IMAGES.flame }]);
        case 'cursedBlade': {
            const healing = mechanic.healingLevel > 0 ? [{ image: INTERFACE_IMAGES.heart }] : [];
            return {
                left: [{ mob: DEFAULT_ENEMY }, { effectId: mechanic.victimEffectId }],
                center: { item: mechanic.item },
                right: [...healing, { effectId: mechanic.wielderEffectId }],
            };
        }
        case 'healingTotem':
            return createSymmetricScene({ item: mechanic.item }, [{ image: INTERFACE_IMAGES.heart }]);
        case 'trader': {
            const trade = mechanic.trades.at(0);
            return { left: trade?.costs ?? [], center: { mob: mechanic.mob }, right: trade ? [trade.result] : [] };
        }
        case 'starterKit': {
            const pictures = mechanic.stacks.map(({ item }) => ({ item }));
            const leftCount = Math.ceil(pictures.length / 2);
            return {
                left: pictures.slice(0, leftCount),
                center: { image: ITEM_IMAGES.chest },
                right: pictures.slice(leftCount),
            };
        }
        case 'rule':
            return {
                left: [],
                center: getTriggerPicture(mechanic.trigger),
                right: mechanic.actions.map(getActionPicture),
            };
    }
}

function createSymmetricScene(center: Picture, sidePictures: Picture[]): Scene {
    return { left: sidePictures, center, right: sidePictures };
}

function getTriggerPicture(trigger: Trigger): Picture {
    if (trigger.event === 'playerJoined') return TRIGGER_ICONS.playerJoined;
    return trigger.event === 'mobDefeated' ? { mob: trigger.subject } : { item: trigger.subject };
}

function getActionPicture(action: Action): Picture {
    switch (action.type) {
        case 'effect':
            return { effectId: action.effect.effectId };
        case 'lightning':
            return { image: MECHANIC_IMAGES.bolt };
        case 'explosion':
            return { image: ITEM_IMAGES.tnt };
        case 'summon':
            return { mob: action.mob };
        case 'give':
            return { item: action.stack.item };
        case 'projectile':
            return { image: PROJECTILE_IMAGES[action.projectileId] };
        case 'teleport':
            return { image: ITEM_IMAGES.ender_pearl };
        case 'ignite':
            return { image: MECHANIC_IMAGES.flame };
        case 'message':
        case 'sound':
            return ACTION_ICONS[action.type];
    }
}
