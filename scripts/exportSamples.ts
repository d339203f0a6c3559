import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildAddon } from '@/core/compiler/buildAddon';
import { SAMPLE_FACTORIES } from '@/dev/samples/sampleFactories';
import { createCompilerInput } from '@/dev/samples/sampleMod';

import { exitWithUsage, resolveUserPath } from './commandLine';

async function exportSamples(outputDirectory: string): Promise<void> {
    mkdirSync(outputDirectory, { recursive: true });
    for (const [name, createSample] of Object.entries(SAMPLE_FACTORIES)) {
        const path = join(outputDirectory, `${name}.mcaddon`);
        writeFileSync(path, buildAddon(await createCompilerInput(createSample())).bytes);
        console.log(path);
    }
}

void exportSamples(resolveUserPath(process.argv.at(2) ?? exitWithUsage('npm run export:samples -- <outputDirectory>')));
