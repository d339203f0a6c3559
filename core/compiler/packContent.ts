import type { ScriptData } from '@/pack-script/scriptData';

/** Bytes and text are written as they are; any other value is serialised as JSON. */
export type FileContent = Uint8Array | string | object;

/** Files by their path inside one pack. Several contents may write one path only with equal content. */
export type PackFiles = Record<string, FileContent>;

/** `itemId` is a namespaced identifier. */
export type JoinStack = { itemId: string; count: number };

/** What one element, or one mod-wide feature, adds to the two packs. */
export type PackContent = {
    behaviorFiles?: PackFiles;
    resourceFiles?: PackFiles;
    /** Fragments of resource pack files that several elements write, such as `sounds.json`. They are deep-merged. */
    resourceFileFragments?: Record<string, object>;
    /** Entries of the language file. The values are sanitised when the file is written. */
    langEntries?: Record<string, string>;
    /** Commands that run every tick, with no executor. A repeated command runs once, at its first position. */
    tickCommands?: string[];
    /** Like `tickCommands`, but once a second and only while a player is in the world. */
    secondCommands?: string[];
    /** Scoreboard objectives, which exist before any of those commands runs. */
    objectives?: string[];
    /** Any value, even an empty one, adds the pack script. Arrays are concatenated. */
    scriptData?: Partial<ScriptData>;
    /** What an element hands to a player who joins, if the mod has `givesItemsOnJoin`. */
    joinStacks?: JoinStack[];
    /** Items that must be earned, so no element's `joinStacks` may include them. */
    rewardItemIds?: string[];
    /** Items of which a joining player gets only one, such as the shards of a quest. */
    singleItemIds?: string[];
    /** Translated chat lines, shown with `joinStacks`, that say how to start playing an element. */
    startHints?: string[];
};
