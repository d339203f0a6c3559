import type { PackContent } from '../packContent';

/** `commands` run as the player at the position of the event. `entity` is one that they summon. */
export type CompiledAction = { commands: string[]; entity?: PackContent };
