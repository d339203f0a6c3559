/** A file's `format_version` selects the game's parser, so a version changes only together with the forms written. */
export const FORMAT_VERSIONS = {
    behaviorEntity: '1.21.90',
    worldGeneration: '1.21.100',
    spawnRules: '1.8.0',
    item: '1.21.90',
    block: '1.21.90',
    recipe: '1.20.10',
    blockSounds: '1.21.40',
    attachable: '1.10.0',
    clientEntity: '1.10.0',
    geometry: '1.12.0',
    boundGeometry: '1.16.0',
    animation: '1.8.0',
    renderController: '1.8.0',
};
