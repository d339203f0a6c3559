import { difference } from 'es-toolkit/array/difference';
import { snakeCase } from 'es-toolkit/string/snakeCase';

import { MOB_BASE_IDS, type MobBaseId } from './mobBases';

export type VanillaMob = {
    /** The base that supplies the mob's name and picture. */
    baseId: MobBaseId;
    /** The identifier that `summon` takes, and that a reference to the mob stores. */
    summonId: string;
    /** The identifier that selectors and the script see on the living mob. */
    typeId: string;
    spawnEggId: string;
};

/** Our own designs, and mobs too new to rely on in the oldest supported version of the game. */
const UNSUMMONABLE_BASE_IDS: MobBaseId[] = [
    'crab',
    'dragon',
    'elephant',
    'frostbite',
    'ghost',
    'knight',
    'lion',
    'necromancer',
    'penguin',
    'robot',
    'shark',
    'snake',
    'sulfurCube',
    'tRex',
    'unicorn',
];

const SUMMON_NAMES: Partial<Record<MobBaseId, string>> = {
    evoker: 'evocation_illager',
    tropicalFish: 'tropicalfish',
    zombifiedPiglin: 'zombie_pigman',
};

const TYPE_NAMES: Partial<Record<MobBaseId, string>> = {
    villager: 'villager_v2',
    zombieVillager: 'zombie_villager_v2',
};

const SPAWN_EGG_PREFIXES: Partial<Record<MobBaseId, string>> = { zombifiedPiglin: 'zombie_pigman' };

export const VANILLA_MOBS: VanillaMob[] = difference(MOB_BASE_IDS, UNSUMMONABLE_BASE_IDS).map((baseId) => {
    const summonName = SUMMON_NAMES[baseId] ?? snakeCase(baseId);
    return {
        baseId,
        summonId: `minecraft:${summonName}`,
        typeId: `minecraft:${TYPE_NAMES[baseId] ?? summonName}`,
        spawnEggId: `minecraft:${SPAWN_EGG_PREFIXES[baseId] ?? snakeCase(baseId)}_spawn_egg`,
    };
});

export function findVanillaMob(summonId: string): VanillaMob | undefined {
    return VANILLA_MOBS.find((mob) => mob.summonId === summonId);
}
