import { createModFromExample } from '@/core/catalog/examples/createModFromExample';
import type { ExampleId } from '@/core/catalog/examples/exampleIds';

import { createSampleContext, type SampleMod } from './sampleMod';

export function createExampleSample(exampleId: ExampleId): SampleMod {
    const texturePngs = new Map<string, Uint8Array>();
    const mod = createModFromExample(exampleId, new Date(), createSampleContext(exampleId, texturePngs));
    return { mod, texturePngs };
}
