import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import type { SoundSet } from '@/core/catalog/mobs/mobBase';
import { isMobBaseId, MOB_BASES } from '@/core/catalog/mobs/mobBases';
import type { Mob } from '@/core/mod/mob/mobSchema';

const MIN_PITCH = 0.5;
const MAX_PITCH = 2;
const PITCH_VARIATION_FACTORS = [0.8, 1.2];

// An omitted `hurt` or `death` falls back to the player's sound; an empty name plays nothing.
const SILENT_SOUND_SET: SoundSet = { hurt: '', death: '' };

/** Builds the mob's fragment of `sounds.json`. It names the game's own sounds, so no audio ships. */
export function buildSoundsFile(mob: Mob, identifier: string): object {
    const { ambient, hurt, death, step } = getSoundSet(mob);
    const events = {
        ambient,
        'ambient.in.water': ambient,
        'ambient.in.air': ambient,
        hurt,
        'hurt.in.water': hurt,
        death,
        'death.in.water': death,
        step,
    };
    const pitch = PITCH_VARIATION_FACTORS.map((factor) => round(factor * calculatePitch(mob), 2));
    return { entity_sounds: { entities: { [identifier]: { volume: 1, pitch, events } } } };
}

function getSoundSet({ soundSetId }: Mob): SoundSet {
    return isMobBaseId(soundSetId) ? MOB_BASES[soundSetId].sounds : SILENT_SOUND_SET;
}

/** A mob four times the size of its base sounds one octave lower. */
function calculatePitch({ baseId, scale }: Mob): number {
    const baseScale = isMobBaseId(baseId) ? (MOB_BASES[baseId].settings.scale ?? 1) : 1;
    return clamp(Math.sqrt(baseScale / scale), MIN_PITCH, MAX_PITCH);
}
