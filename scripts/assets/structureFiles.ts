import type { GeneratedFile } from './generatedFile';

export function createStructureFiles(): GeneratedFile[] {
    return [];
}
