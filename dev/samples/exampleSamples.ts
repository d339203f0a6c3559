import type { ModBundle } from '@/core/backup/backupFormat';
import { createModFromExample } from '@/core/catalog/examples/createModFromExample';
import type { ExampleId } from '@/core/catalog/examples/exampleIds';

import { createSampleContext } from './sampleMod';

export function createExampleSample(exampleId: ExampleId): ModBundle {
    const texturePngs = new Map<string, Uint8Array>();
    const mod = createModFromExample(exampleId, new Date(), createSampleContext(exampleId, texturePngs));
    return { mod, texturePngs };
}
