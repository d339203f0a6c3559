import type { GeneratedFile } from './generatedFile';

export function createProfileFiles(): GeneratedFile[] {
    return [];
}
