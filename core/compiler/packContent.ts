/** Bytes and text are written as they are; any other value is serialised as JSON. */
export type FileContent = Uint8Array | string | object;

/** Files by their path inside one pack. */
export type PackFiles = Record<string, FileContent>;

/** What one element, or one mod-wide feature, adds to the two packs. */
export type PackContent = {
    behaviorFiles?: PackFiles;
    resourceFiles?: PackFiles;
    /** Fragments of resource pack files that several elements write, such as `sounds.json`. They are deep-merged. */
    resourceFileFragments?: Record<string, object>;
    /** Entries of the language file. The values are sanitised when the file is written. */
    langEntries?: Record<string, string>;
};
