import type { ItemScriptData } from './itemScriptData';

export function registerItemHandlers(data: ItemScriptData): void {}
