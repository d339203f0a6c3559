import { buildSync } from 'esbuild';

import { GENERATED_DIRECTORY, type GeneratedFile } from './generatedFile';

/** Bundles `pack-script/` into a module that exports its source text, which the compiler copies into a pack. */
export function createPackScriptModule(): GeneratedFile {
    const { outputFiles } = buildSync({
        entryPoints: ['pack-script/main.ts'],
        external: ['@minecraft/server', './mod_data.js'],
        bundle: true,
        format: 'esm',
        target: 'es2020',
        write: false,
    });
    const scriptLines = outputFiles[0].text.split('\n');
    const moduleLines = [
        '// Generated from pack-script/ by `npm run generate:assets`. Do not edit.',
        'export const PACK_SCRIPT = [',
        ...scriptLines.map((line) => `    ${JSON.stringify(line)},`),
        "].join('\\n');",
        '',
    ];
    return { path: `${GENERATED_DIRECTORY}/packScript.ts`, content: moduleLines.join('\n') };
}
