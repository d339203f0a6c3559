import type { GeneratedFile } from './generatedFile';
import { createPackScriptModule } from './packScriptModule';

export function createMechanicFiles(): GeneratedFile[] {
    return [createPackScriptModule()];
}
