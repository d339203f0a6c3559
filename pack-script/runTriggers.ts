import { Player, type Entity, type Vector3 } from '@minecraft/server';

import type { ScriptTrigger } from './scriptData';

/** Does nothing unless `source` is a player. `location` defaults to theirs. One failure does not stop the others. */
export function runTriggers(triggers: ScriptTrigger[], source: Entity | undefined, location?: Vector3): void {
    if (!isValidPlayer(source)) return;

    const { x, y, z } = location ?? source.location;
    const position = [x, y, z].map((coordinate) => coordinate.toFixed(2)).join(' ');
    for (const { functionPath } of triggers) {
        try {
            source.runCommand(`execute positioned ${position} run function ${functionPath}`);
        } catch (error) {
            console.warn(`function ${functionPath} failed:`, error);
        }
    }
}

export function isValidPlayer(entity: Entity | undefined): entity is Player {
    return entity instanceof Player && entity.isValid;
}
