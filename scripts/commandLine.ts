import { resolve } from 'node:path';

export function exitWithUsage(usage: string): never {
    console.error(`Usage: ${usage}`);
    process.exit(2);
}

/** Resolves `path` against the directory in which the user ran npm, which runs scripts from the project root. */
export function resolveUserPath(path: string): string {
    return resolve(process.env.INIT_CWD ?? '', path);
}
