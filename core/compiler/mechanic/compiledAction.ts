import type { PackContent } from '../packContent';

/** `commands` run as the player at the position of the event. `content` holds the entity or function that they need. */
export type CompiledAction = { commands: string[]; content?: PackContent };
