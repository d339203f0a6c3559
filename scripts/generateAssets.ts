import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { GENERATED_DIRECTORY, type GeneratedFile } from './assets/generatedFile';
import { listGeneratedFiles } from './assets/listGeneratedFiles';
import { parseCommandLine } from './commandLine';

const USAGE = 'npm run generate:assets -- [--list-outdated]';

function isOutdated({ path, content }: GeneratedFile): boolean {
    return !existsSync(path) || !readFileSync(path).equals(Buffer.from(content));
}

function writeGeneratedFiles(files: GeneratedFile[]): void {
    rmSync(GENERATED_DIRECTORY, { recursive: true, force: true });
    for (const { path, content } of files) {
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, content);
    }
    console.log(`Wrote ${files.length} files.`);
}

async function generateAssets(): Promise<void> {
    const { values } = parseCommandLine(USAGE, { options: { 'list-outdated': { type: 'boolean' } } });
    const files = await listGeneratedFiles();
    if (values['list-outdated']) {
        for (const { path } of files.filter(isOutdated)) console.log(path);
    } else {
        writeGeneratedFiles(files);
    }
}

void generateAssets();
