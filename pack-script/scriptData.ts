import type { ItemScriptData } from './items/itemScriptData';

export type ScriptTrigger = {
    event: 'itemUsed' | 'mobHit' | 'foodEaten' | 'mobDefeated' | 'blockBroken' | 'playerJoined';
    /** The identifier of the item, mob or block that the event must have, or null for an event without one. */
    typeId: string | null;
    /** Runs as the player, at the position of the event. */
    functionPath: string;
};

/** Everything that differs between mods. The script itself is the same in every pack and saves no state. */
export type ScriptData = ItemScriptData & {
    triggers: ScriptTrigger[];
    /** The objective that receives the clock state, or null if no function reads it. */
    clockObjective: string | null;
};
