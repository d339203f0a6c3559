import { validateAddon } from './validateAddon';
import { createPng, zipAddon } from './validation/fixtures/packFiles';
import { buildMutatedAddon, createValidFiles, LANG_FILE } from './validation/fixtures/validAddon';

const BEHAVIOR_UUID = createValidFiles()['BP/manifest.json'].header.uuid;
const OTHER_UUID = '7c1f0f0e-5a55-4c6b-9d57-0d6f6f1b2a33';
const BOSS = 'BP/entities/demo_boss.json#minecraft:entity/description';
const LANG = 'RP/texts/en_US.lang';
const SCRIPT = 'BP/scripts/data.js';

it('finds nothing in a valid add-on', () => {
    expect(validateAddon(zipAddon(createValidFiles()))).toEqual([]);
});

it.each([
    ['must hold this manifest once, got 0', 'RP/manifest.json', undefined],
    ['must be inside a <suffix>_bp', 'readme.txt', 'text'],
    ['tick.json: cannot be decoded', 'BP/functions/tick.json', '{"values":'],
    ['blocks.json: cannot be decoded', 'RP/blocks.json', '\uFEFF{}'],
    ['PNG must end with IEND', 'BP/pack_icon.png', createPng(64, 64).subarray(0, -12)],
    ['icon must be square', 'BP/pack_icon.png', createPng(48, 48)],
    ['at most 80 characters, got 81', `RP/textures/demo/${'a'.repeat(53)}.png`, createPng(1, 1)],
    ['must be lowercase ASCII', 'RP/textures/demo/Дом.png', createPng(1, 1)],
    ['can override a vanilla', 'BP/loot_tables/entities/zombie.json', { pools: [] }],
    ['use the namespace demo, got minecraft:zombie', `${BOSS}/identifier`, 'minecraft:zombie'],
    ['got demo:3_heads', `${BOSS}/identifier`, 'demo:3_heads'],
    ['duplicate identifier demo:marker', `${BOSS}/identifier`, 'demo:marker'],
    ['experimental toggle', `${BOSS}/is_experimental`, true],
    ['format_version must be 1.21.90', 'BP/entities/demo_boss.json#format_version', '1.26.50'],
    ["must have required property 'name'", 'BP/manifest.json#header/name', undefined],
    ['BP/manifest.json: duplicate UUID', 'BP/manifest.json#modules/0/uuid', BEHAVIOR_UUID],
    ['RP/manifest.json: duplicate UUID', 'RP/manifest.json#modules/0/uuid', BEHAVIOR_UUID],
    [`got ${OTHER_UUID}`, 'BP/manifest.json#dependencies/0/uuid', OTHER_UUID],
    ['pack dependency must be', 'BP/manifest.json#dependencies/0/version', [1, 0, 1]],
    ['must have no dependencies', 'RP/manifest.json#dependencies', [{ uuid: BEHAVIOR_UUID, version: [1, 0, 0] }]],
    ['got experimental_custom_ui', 'RP/manifest.json#capabilities', ['experimental_custom_ui']],
    ['missing file BP/scripts/main.js', 'BP/scripts/main.js', undefined],
    ['need a script module', 'BP/manifest.json#modules/1/type', 'data'],
    ['@minecraft/server 2.6.0, got none', 'BP/manifest.json#dependencies/1/module_name', undefined],
    ['got @minecraft/server 2.7.0-beta', 'BP/manifest.json#dependencies/1/version', '2.7.0-beta'],
    ['line must be key=value', LANG, `${LANG_FILE}second line of a name\n`],
    ['duplicate .lang key item.demo:pie', LANG, `${LANG_FILE}item.demo:pie=Cake\n`],
    ['must list en_US', 'RP/texts/languages.json', []],
    ['syntax error', SCRIPT, 'export const rule = {;'],
    ['unresolved import ./data.js', SCRIPT, undefined],
    ['unresolved import @minecraft/server-ui', SCRIPT, "export * from '@minecraft/server-ui';"],
    ['unknown identifier demo:cake', SCRIPT, "export const rule = { itemId: 'demo:cake' };"],
    ['unknown identifier minecraft:cobweb', SCRIPT, "export const rule = { itemId: 'minecraft:cobweb' };"],
    ['unknown function demo/missing', SCRIPT, "export const rule = { functionName: 'demo/missing' };"],
])('reports "%s"', (expected, location, value) => {
    expect(validateAddon(buildMutatedAddon(location, value))).toContainEqual(expect.stringContaining(expected));
});

it.each([
    'entity.demo:boss.name',
    'item.spawn_egg.entity.demo:boss.name',
    'item.demo:sword',
    'tile.demo:ore.name',
    'demo.hunt.progress',
])('reports the missing .lang key %s', (key) => {
    const addonBytes = buildMutatedAddon(LANG, LANG_FILE.replace(key, 'demo.other'));

    expect(validateAddon(addonBytes)).toContainEqual(expect.stringContaining(`missing .lang key ${key}`));
});
