import type { GeneratedFile } from './generatedFile';

export function createMechanicFiles(): GeneratedFile[] {
    return [];
}
