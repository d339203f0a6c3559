export function* checkGeometry(addon) {
    const geometries = addon.indexDefinitions('RP/models/');
    for (const { path, definition } of geometries.values()) {
        yield* checkBones(path, definition.bones);
        for (const cube of listCubes(definition)) yield* checkCube(path, cube, definition.description);
    }
    for (const { path, definition } of addon.listDefinitions('RP/entity/')) {
        const geometry = geometries.get(definition.description.geometry?.default)?.definition;
        const png = addon.getContent(`RP/${definition.description.textures?.default}.png`);
        if (geometry && png && listCubes(geometry).length > 0) yield* checkTextureSize(path, png, geometry.description);
    }
}

function listCubes(geometry) {
    return geometry.bones.flatMap(({ cubes = [] }) => cubes);
}

function* checkBones(path, bones) {
    const names = bones.map(({ name }) => name);
    for (const [index, { name, parent }] of bones.entries()) {
        if (names.indexOf(name) !== index) yield `${path}: duplicate bone ${name}`;
        if (parent !== undefined && (parent === name || !names.includes(parent))) {
            yield `${path}: parent of bone ${name} must be another bone, got ${parent}`;
        }
    }
}

function* checkCube(path, { size, uv }, { texture_width: textureWidth, texture_height: textureHeight }) {
    // The game floors a fractional size when it lays out the UVs.
    if (size?.length !== 3 || !size.every((length) => Number.isInteger(length) && length >= 0)) {
        yield `${path}: cube size must be 3 non-negative integers, got [${size}]`;
        return;
    }
    if (!Array.isArray(uv)) return;
    const [width, height, depth] = size;
    const [u, v] = uv;
    if (u < 0 || v < 0 || u + 2 * (width + depth) > textureWidth || v + depth + height > textureHeight) {
        yield `${path}: box UV at [${uv}] of size [${size}] exceeds the ${textureWidth}x${textureHeight} texture`;
    }
}

function* checkTextureSize(path, png, description) {
    const expected = `${description.texture_width}x${description.texture_height}`;
    const actual = `${png.width}x${png.height}`;
    if (actual !== expected) yield `${path}: texture must have its geometry's size ${expected}, got ${actual}`;
}
