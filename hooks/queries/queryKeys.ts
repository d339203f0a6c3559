export const queryKeys = {
    modList: ['modList'],
    getModKey: (modId: string) => ['mod', modId],
    getSettingKey: (settingKey: string) => ['setting', settingKey],
    getTextureKey: (textureId: string | undefined) => ['texture', textureId],
    getThumbnailKey: (cacheKey: string | null) => ['thumbnail', cacheKey],
};
