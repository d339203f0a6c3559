import type { ScriptData } from './scriptData';

/** The compiler writes this module into each pack, beside the bundle. */
export declare const modData: ScriptData;
