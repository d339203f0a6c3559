import { compileModsAsync, type ExportedConfig } from 'expo/config-plugins';

import withGameDetection from '@/plugins/withGameDetection';

function createTestConfig(infoPlist = {}) {
    return { name: 'Test', slug: 'test', ios: { infoPlist }, _internal: { projectRoot: __dirname } };
}

async function introspectMods(config: ExportedConfig) {
    const { _internal } = await compileModsAsync(config, { projectRoot: __dirname, introspect: true });
    return { manifest: _internal.modResults.android.manifest.manifest, infoPlist: _internal.modResults.ios.infoPlist };
}

it('keeps the Android queries of the template', async () => {
    const { manifest } = await introspectMods(withGameDetection(createTestConfig()));

    expect(manifest.queries.map((query) => query.intent[0].data[0].$['android:scheme'])).toEqual([
        'https',
        'minecraft',
    ]);
});

it('adds the Android query once when applied twice', async () => {
    const { manifest } = await introspectMods(withGameDetection(withGameDetection(createTestConfig())));

    expect(manifest.queries.filter((query) => query.package)).toHaveLength(1);
});

it('keeps the other iOS query schemes', async () => {
    const config = createTestConfig({ LSApplicationQueriesSchemes: ['mailto'] });

    const { infoPlist } = await introspectMods(withGameDetection(config));

    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['mailto', 'minecraft']);
});

it('adds the iOS query scheme once when applied twice', async () => {
    const { infoPlist } = await introspectMods(withGameDetection(withGameDetection(createTestConfig())));

    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['minecraft']);
});
