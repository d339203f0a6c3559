import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { isNativeError } from 'node:util/types';

/** Parses the process's arguments, and exits with `usage` if `config` does not allow them. */
export function parseCommandLine<Config extends ParseArgsConfig>(usage: string, config: Config) {
    try {
        return parseArgs(config);
    } catch (error) {
        if (isNativeError(error)) exitWithUsage(usage, error.message);
        throw error;
    }
}

export function parseSeed(usage: string, text: string): number {
    return /^\d+$/.test(text)
        ? Number(text)
        : exitWithUsage(usage, `--seed must be a non-negative integer, got ${text}`);
}

export function exitWithUsage(usage: string, reason = 'Invalid arguments'): never {
    console.error(`${reason}\nUsage: ${usage}`);
    process.exit(2);
}

/** Resolves `path` against the directory in which the user ran npm, which runs scripts from the project root. */
export function resolveUserPath(path: string): string {
    return resolve(process.env.INIT_CWD ?? '', path);
}
