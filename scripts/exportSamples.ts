import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { kebabCase } from 'es-toolkit';

import type { ModBundle } from '@/core/backup/backupFormat';
import { EXAMPLE_IDS } from '@/core/catalog/examples/exampleIds';
import { buildAddon } from '@/core/compiler/buildAddon';
import { buildWorld } from '@/core/compiler/world/buildWorld';
import { createExampleSample } from '@/dev/samples/exampleSamples';
import { createZombieSample } from '@/dev/samples/mobSamples';
import { SAMPLE_FACTORIES } from '@/dev/samples/sampleFactories';
import { createCompilerInput } from '@/dev/samples/sampleMod';

import { exitWithUsage, parseCommandLine, resolveUserPath } from './commandLine';

const USAGE = 'npm run export:samples -- <outputDirectory>';

async function exportSamples(outputDirectory: string): Promise<void> {
    async function writeSample(fileName: string, sample: ModBundle, buildFile = buildAddon): Promise<void> {
        const path = join(outputDirectory, fileName);
        const { bytes } = await buildFile(await createCompilerInput(sample));
        writeFileSync(path, bytes);
        console.log(path);
    }

    mkdirSync(outputDirectory, { recursive: true });
    for (const [name, createSample] of Object.entries(SAMPLE_FACTORIES)) {
        await writeSample(`${name}.mcaddon`, createSample());
    }
    for (const exampleId of EXAMPLE_IDS) {
        await writeSample(`example-${kebabCase(exampleId)}.mcaddon`, createExampleSample(exampleId));
    }
    await writeSample('zombie.mcworld', createZombieSample(), (input) => buildWorld(input, new Date()));
}

const { positionals } = parseCommandLine(USAGE, { allowPositionals: true });
if (positionals.length !== 1) exitWithUsage(USAGE, `Expected 1 outputDirectory, got ${positionals.length}`);
void exportSamples(resolveUserPath(positionals[0]));
