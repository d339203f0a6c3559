import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { GENERATED_DIRECTORY, type GeneratedFile } from './generatedFile';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const lockfileSchema = z.object({
    packages: z.record(
        z.string(),
        z.object({
            license: z.string().default(''),
            dev: z.boolean().optional(),
            optional: z.boolean().optional(),
            devOptional: z.boolean().optional(),
        }),
    ),
});

/**
 * Creates the licence list of the About screen. Packages with the same licence text share one entry. Texts are split
 * into paragraphs, because most paragraphs recur and Hermes bytecode stores equal strings once.
 */
export function createProfileFiles(): GeneratedFile[] {
    const groups = Object.values(
        groupBy(listProductionPackages(), ({ licenseId, paragraphs }) => [licenseId, ...paragraphs].join('\n')),
    );
    const entries = groups.map((packages) => ({
        packageNames: uniq(packages.map(({ name }) => name)),
        licenseId: packages[0].licenseId,
        paragraphs: packages[0].paragraphs,
    }));
    return [{ path: `${GENERATED_DIRECTORY}/licenses.json`, content: `${JSON.stringify(entries, null, 4)}\n` }];
}

/** Omits optional packages, because the operating system of the build machine decides which are installed. */
function listProductionPackages() {
    const { packages } = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
    return Object.entries(packages)
        .filter(([directory, { dev, optional, devOptional }]) => directory !== '' && !dev && !optional && !devOptional)
        .map(([directory, { license }]) => ({
            name: directory.replace(/^.*node_modules\//, ''),
            licenseId: license,
            paragraphs: readLicenseParagraphs(directory),
        }));
}

function readLicenseParagraphs(packageDirectory: string): string[] {
    const fileNames = readdirSync(packageDirectory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
    const texts = fileNames.sort().map((fileName) => readFileSync(join(packageDirectory, fileName), 'utf8'));
    return unwrapParagraphs(texts.join('\n\n'));
}

/** Licence files are wrapped at about 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string[] {
    const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
    return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' '));
}
