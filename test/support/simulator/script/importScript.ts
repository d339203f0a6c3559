import { compileFunction, createContext, runInContext } from 'node:vm';

import { convertToCommonJs, resolveImport } from '../../validation/scriptModules';

/** Runs the add-on's script entry, if it has one, in a context without Node's globals. */
export function importScript(runtime, addon, serverModule) {
    const entry = addon.getContent('BP/manifest.json').modules.find(({ type }) => type === 'script')?.entry;
    if (!entry) return;

    const parsingContext = createScriptContext(runtime);
    const modulesByPath = new Map();

    function importModule(importerPath, specifier) {
        if (specifier === '@minecraft/server') return serverModule;
        const path = resolveImport(addon, importerPath, specifier);
        if (!path) throw new Error(`${importerPath} imports ${specifier}, which is not in the pack`);
        if (!modulesByPath.has(path)) {
            const scriptModule = { exports: {} };
            modulesByPath.set(path, scriptModule);
            const code = `'use strict';${convertToCommonJs(addon.getContent(path))}`;
            const runModule = compileFunction(code, ['module', 'require'], { filename: path, parsingContext });
            runModule(scriptModule, (childSpecifier) => importModule(path, childSpecifier));
        }
        return modulesByPath.get(path).exports;
    }

    importModule('BP/manifest.json', `./${entry}`);
}

function createScriptContext(runtime) {
    // A script logs the errors that it catches, and those must fail the test too.
    function reportLoggedError(...values) {
        runtime.fatalError ??= new Error(`the script logged: ${values.join(' ')}`);
    }

    const context = createContext({ console: { log() {}, warn: reportLoggedError, error: reportLoggedError } });
    runInContext('Math', context).random = runtime.state.getRandom;
    return context;
}
