import { createWorld } from './createWorld';
import { createEntityFiles } from '../validation/fixtures/entityFiles';
import { createItemFiles } from '../validation/fixtures/itemFiles';
import { createManifestFiles, zipAddon } from '../validation/fixtures/packFiles';
import { createStructureFiles } from '../validation/fixtures/structureFiles';

/** Zips an add-on with the lines `tick` as its tick function, `script` as its script, and further `files`. */
export function buildScriptedAddon({ namespace = 'demo', tick = [], script = '', files = {} }) {
    return zipAddon({
        ...createManifestFiles({ namespace, hasScript: true }),
        'BP/functions/tick.json': { values: [`${namespace}/run_tick`] },
        [`BP/functions/${namespace}/run_tick.mcfunction`]: tick.join('\n'),
        'BP/scripts/main.js': `import { EquipmentSlot, GameMode, Player, system, world } from '@minecraft/server';${script}`,
        ...files,
    });
}

/**
 * Creates a world for the simulator's own tests, with the fixture entities, items and structure of the namespace
 * `demo`. `itemComponents` holds further components by item name.
 */
export function createDemoWorld({ tick, script, files, itemComponents = {}, ...worldOptions } = {}) {
    const demoFiles = { ...createEntityFiles(), ...createItemFiles(), ...createStructureFiles(), ...files };
    for (const [name, components] of Object.entries(itemComponents)) {
        Object.assign(demoFiles[`BP/items/demo_${name}.json`]['minecraft:item'].components, components);
    }
    return createWorld([buildScriptedAddon({ tick, script, files: demoFiles })], worldOptions);
}
