import { Diagnoser, DiagnosticSeverity } from 'bc-minecraft-bedrock-diagnoser';
import { MinecraftData, ProjectData } from 'bc-minecraft-bedrock-project';
import { MCProject } from 'bc-minecraft-project';

import { VANILLA_BLOCK_IDS, VANILLA_ITEM_IDS } from './vanillaData';

const BINARY_FILE_PATTERN = /\.(png|mcstructure)$/;
const MISSING_DEFINITION_PATTERN = /^Cannot find behaviorpack (\w+) definition: "?([^"]+)"?$/;
const VANILLA_IDS = { items: VANILLA_ITEM_IDS, blocks: VANILLA_BLOCK_IDS };

/** Runs Blockception's diagnoser. It indexes a pack only when the directory's name contains `BP` or `RP`. */
export function runDiagnoser(addon) {
    const findings = [];
    const binaryUris = addon.files.map(({ path }) => `/${path}`).filter((uri) => BINARY_FILE_PATTERN.test(uri));
    const documents = new Map(
        addon.files
            .filter(({ path }) => !BINARY_FILE_PATTERN.test(path))
            .map(({ path, buffer }) => [`/${path}`, createDocument(`/${path}`, buffer.toString())]),
    );
    const context = {
        getDocument: (uri) => documents.get(uri),
        getFiles: (directory) => binaryUris.filter((uri) => uri.startsWith(`${directory}/`)),
        getProjectData: () => minecraftData,
        getDiagnoser: ({ uri }, project) => ({
            context,
            project,
            done() {},
            add(position, message, severity, code) {
                if (severity >= DiagnosticSeverity.warning && !isAllowlisted(code, message)) {
                    findings.push(`${uri.slice(1)}: ${message}`);
                }
            },
        }),
    };
    const projectData = new ProjectData(context);
    const minecraftData = new MinecraftData(projectData);
    const diagnoser = new Diagnoser(context);

    for (const pack of ['BP', 'RP']) projectData.addPack(`/${pack}/manifest.json`, MCProject.createEmpty());
    for (const document of documents.values()) projectData.process(document);
    for (const document of documents.values()) diagnoser.process(document);
    return findings;
}

function createDocument(uri, text) {
    return { uri, getText: () => text };
}

function isAllowlisted(code, message) {
    // Reported for every `structure load`, even when the file is in the pack.
    if (code === 'behaviorpack.structures.missing') return true;
    // The diagnoser's lists of vanilla identifiers are older than Mojang's metadata.
    const [, category, id] = MISSING_DEFINITION_PATTERN.exec(message) ?? [];
    if (VANILLA_IDS[category]?.has(id)) return true;
    // It ignores an attachable's `item`, which `checkAttachables` checks instead, and takes its identifier for an item.
    if (category === 'items' && id.endsWith('.player')) return true;
    // For an entity in a command it does not print the identifier, which `checkFunctions` checks instead.
    if (category === 'entities' && id === '[object Object]') return true;
    // The pack script creates `<ns>.target` with `addTag`, and the diagnoser does not read scripts.
    return code === 'minecraft.tag.missing' && message.endsWith('.target');
}
