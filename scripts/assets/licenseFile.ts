import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy, sortBy, uniq } from 'es-toolkit';
import { deflateSync, strToU8 } from 'fflate';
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

/** Creates the licence list of the About screen. Packages with the same licence text share one entry. */
export function createLicenseFile(): GeneratedFile {
    const groups = Object.values(groupBy(listProductionPackages(), ({ licenseId, text }) => `${licenseId}\n${text}`));
    const entries = groups.map((packages) => ({
        packageNames: uniq(packages.map(({ name }) => name)),
        licenseId: packages[0].licenseId,
        text: packages[0].text,
    }));
    // Deflating saves 0.4 MB of bytecode. Sorting brings similar texts within its 32 KB window.
    const deflatedJson = deflateSync(strToU8(JSON.stringify(sortBy(entries, ['licenseId']))), { level: 9 });
    const content = JSON.stringify({ deflatedJsonBase64: Buffer.from(deflatedJson).toString('base64') }, null, 4);
    return { path: `${GENERATED_DIRECTORY}/licenses.json`, content: `${content}\n` };
}

/** Omits optional packages, because the operating system of the build machine decides which are installed. */
function listProductionPackages() {
    const { packages } = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
    return Object.entries(packages)
        .filter(([directory, { dev, optional, devOptional }]) => directory !== '' && !dev && !optional && !devOptional)
        .map(([directory, { license }]) => ({
            name: directory.replace(/^.*node_modules\//, ''),
            licenseId: license,
            text: readLicenseText(directory),
        }));
}

function readLicenseText(packageDirectory: string): string {
    const fileNames = readdirSync(packageDirectory).filter((fileName) => LICENSE_FILE_PATTERN.test(fileName));
    const texts = fileNames.sort().map((fileName) => readFileSync(join(packageDirectory, fileName), 'utf8'));
    return unwrapParagraphs(texts.join('\n\n'));
}

/** Licence files are wrapped at about 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
    const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
    return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}
