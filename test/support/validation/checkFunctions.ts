import { checkSoundName } from './checkSounds';
import { ENUMS } from './commands/grammar';
import { parseCommand } from './commands/parseCommand';
import { listCommandLines } from './commands/syntax';
import { findNestedValues } from './json';
import { checkLangKey } from './references';
import { VANILLA_ENTITY_IDS } from './vanillaData';

const RAWTEXT_NODE_KEYS = ['text', 'translate', 'score', 'selector'];

export function* checkFunctions(addon) {
    const tickPath = 'BP/functions/tick.json';
    for (const name of addon.getContent(tickPath)?.values ?? []) {
        if (!addon.functions.has(name)) yield `${tickPath}: unknown function ${name}`;
    }
    const objectives = listObjectives(addon);
    for (const { path, content } of addon.functions.values()) {
        for (const { lineNumber, text } of listCommandLines(content)) {
            const location = `${path}:${lineNumber}`;
            try {
                yield* checkCommand({ addon, objectives, location }, parseCommand(text, addon));
            } catch (error) {
                yield `${location}: ${error.message}`;
            }
        }
    }
}

function listObjectives(addon) {
    const sources = [...addon.functions.values()].map(({ content }) => content).join('\n');
    return new Set([...sources.matchAll(/(?:^|run )scoreboard objectives add (\S+)/gm)].map(([, name]) => name));
}

function* checkCommand(context, { name, args }) {
    const { addon, location } = context;
    const values = args.map(({ value }) => value);
    if (name === 'function' && !addon.functions.has(values[0])) yield `${location}: unknown function ${values[0]}`;
    if (name === 'playsound') yield* checkSoundName(location, values[0]);
    if (name === 'structure' && values[0] === 'load' && !addon.getStructure(values[1])) {
        yield `${location}: unknown structure ${values[1]}`;
    }
    for (const { type, value } of args) {
        switch (type) {
            case 'EXECUTECHAINEDOPTION_0':
            case 'CODEBUILDERARGS':
                yield* checkCommand(context, value);
                break;
            case 'SELECTION':
            case 'WILDCARDSELECTION':
                yield* checkSelector(context, value);
                break;
            case 'SCOREBOARDOBJECTIVES':
                yield* checkObjective(context, value);
                break;
            case 'ENTITYEVENTS':
                yield* checkEntityEvent(context, value, name === 'summon' ? values[0] : getSelectedType(values[1]));
                break;
            case 'JSON_OBJECT':
                if (name === 'tellraw' || name === 'titleraw') yield* checkRawText(context, value);
                break;
        }
    }
}

function* checkObjective({ objectives, location }, name) {
    if (!objectives.has(name)) yield `${location}: unknown objective ${name}`;
}

function* checkSelector(context, selector) {
    const listKeys = (filterKey) =>
        selector.filters.filter(({ key }) => key === filterKey).flatMap(({ value }) => value.map(({ key }) => key));
    for (const objective of listKeys('scores')) yield* checkObjective(context, objective);
    for (const property of listKeys('has_property')) {
        const definitions = listEntityDefinitions(context.addon, getSelectedType(selector));
        if (!definitions.some(({ description }) => description.properties?.[property])) {
            yield `${context.location}: unknown entity property ${property}`;
        }
    }
}

function* checkEntityEvent({ addon, location }, eventName, typeId) {
    const isVanillaEvent = !addon.entities.has(typeId) && ENUMS.get('ENTITYEVENTS').has(eventName);
    if (!isVanillaEvent && !listEntityDefinitions(addon, typeId).some(({ events }) => events?.[eventName])) {
        yield `${location}: unknown entity event ${eventName}`;
    }
}

function getSelectedType(selector) {
    return selector.filters.find(({ key, isNegated }) => key === 'type' && !isNegated)?.value;
}

/** Returns the definition of `typeId`, or every definition when `typeId` is undefined. */
function listEntityDefinitions(addon, typeId) {
    return [...addon.entities.values()]
        .filter(({ id }) => !typeId || id === typeId)
        .map(({ definition }) => definition);
}

function* checkRawText(context, message) {
    const { addon, location } = context;
    if (!Array.isArray(message.rawtext)) yield `${location}: message needs a rawtext list`;
    for (const node of findNestedValues(message, 'rawtext').flat()) {
        if (!RAWTEXT_NODE_KEYS.some((key) => node[key] !== undefined)) {
            yield `${location}: unknown rawtext node ${JSON.stringify(node)}`;
        }
        if (node.score) yield* checkObjective(context, node.score.objective);
        if (node.translate && !isVanillaLangKey(node.translate)) yield* checkLangKey(addon, location, node.translate);
    }
}

/** No npm package ships the game's `.lang` file, so item and block names are recognised only by their form. */
function isVanillaLangKey(key) {
    const entityName = key.match(/^entity\.(\w+)\.name$/)?.[1];
    return entityName ? VANILLA_ENTITY_IDS.has(`minecraft:${entityName}`) : /^(item|tile)\.[\w.]+\.name$/.test(key);
}
