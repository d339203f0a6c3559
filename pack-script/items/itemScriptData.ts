export type ItemScriptData = {
    namespace: string;
    /** The namespaced identifiers of the mod's shields. */
    shieldIds: string[];
};
