import type { PackFiles } from '../packContent';

/** Names functions, tags and objectives, all of which share one name space with every other pack of a world. */
export type FunctionScope = {
    /** Returns the name of a tag or an objective, such as `ns.hunt.kill_count`. */
    getStateName: (field: string) => string;
    /** Returns the argument of the `function` command, such as `ns/hunt/give_reward`. */
    getFunctionPath: (functionName: string) => string;
    /** Function names are at most 16 characters, which keeps each path within the limit of consoles. */
    createFunctionFiles: (commandsByFunctionName: Record<string, string[]>) => PackFiles;
};

/** Creates the scope of the element `elementName`, or without it the mod-wide scope. */
export function createFunctionScope(namespace: string, elementName?: string): FunctionScope {
    const segments = elementName === undefined ? [namespace] : [namespace, elementName];

    function getFunctionPath(functionName: string): string {
        return [...segments, functionName].join('/');
    }

    return {
        getFunctionPath,
        getStateName: (field) => [...segments, field].join('.'),
        createFunctionFiles: (commandsByFunctionName) =>
            Object.fromEntries(
                Object.entries(commandsByFunctionName).map(([functionName, commands]) => [
                    `functions/${getFunctionPath(functionName)}.mcfunction`,
                    `${commands.join('\n')}\n`,
                ]),
            ),
    };
}
