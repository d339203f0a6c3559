import type { GeneratedFile } from './generatedFile';

export function createItemFiles(): GeneratedFile[] {
    return [];
}
