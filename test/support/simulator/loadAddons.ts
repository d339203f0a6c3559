import { readAddonFiles } from '../validation/addonFiles';
import { parseCommand } from '../validation/commands/parseCommand';
import { listCommandLines } from '../validation/commands/syntax';
import { indexAddon } from '../validation/indexAddon';

/** Adds the add-on, or replaces the one with the same behavior pack UUID. */
export function installAddon(state, addonBytes) {
    const files = readAddonFiles(addonBytes);
    const invalidFile = files.find(({ decodeError }) => decodeError);
    if (invalidFile) throw new Error(`${invalidFile.path}: ${invalidFile.decodeError}`);

    const addon = indexAddon(files);
    const getUuid = ({ getContent }) => getContent('BP/manifest.json').header.uuid;
    state.addons = [...state.addons.filter((other) => getUuid(other) !== getUuid(addon)), addon];
}

/** Indexes the installed add-ons and parses their functions. A later add-on's file replaces one with the same path. */
export function loadContent(state) {
    state.content = indexAddon(state.addons.flatMap(({ files }) => files));
    state.commandsByFunctionName = new Map(
        [...state.content.functions].map(([name, file]) => [name, parseFunction(state, file)]),
    );
}

function parseFunction(state, { path, content }) {
    return listCommandLines(content).map(({ lineNumber, text }) => {
        try {
            return parseCommand(text, state.content);
        } catch (error) {
            throw new Error(`${path}:${lineNumber}: ${error.message}`);
        }
    });
}
