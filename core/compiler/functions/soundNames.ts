import type { ActionOf } from '@/core/mod/mechanic/ruleSchema';

/** The game's name of each sound (bedrock-samples, sounds/sound_definitions.json). */
export const SOUND_NAMES: Record<ActionOf<'sound'>['soundId'], string> = {
    levelUp: 'random.levelup',
    chime: 'random.orb',
    magic: 'random.totem',
    horn: 'raid.horn',
    roar: 'mob.wither.spawn',
    thunder: 'ambient.weather.thunder',
    bell: 'block.bell.hit',
    burp: 'random.burp',
};
