// A file's `format_version` selects its parser, so each kind of file is checked against one parser's forms.
const FORMAT_VERSIONS = [
    [/^BP\/(entities|items|blocks)\//, ['1.21.90']],
    [/^BP\/recipes\//, ['1.20.10']],
    [/^BP\/worldgen\//, ['1.21.100']],
    [/^RP\/(entity|attachables)\//, ['1.10.0']],
    [/^RP\/models\//, ['1.12.0', '1.16.0']],
    [/^(BP\/spawn_rules|RP\/animations|RP\/render_controllers)\//, ['1.8.0']],
    [/^RP\/blocks\.json$/, ['1.21.40']],
];

export function* checkFormatVersions(addon) {
    for (const { path, content } of addon.listFiles('', '.json')) {
        const versions = FORMAT_VERSIONS.find(([pattern]) => pattern.test(path))?.[1];
        if (versions && !versions.includes(content.format_version)) {
            yield `${path}: format_version must be ${versions.join(' or ')}, got ${content.format_version}`;
        }
    }
}
