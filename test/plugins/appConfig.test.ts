import { execFileSync } from 'node:child_process';
import path from 'node:path';

import packageJson from '@/package.json';

/** Returns the config and the native files that `expo prebuild` would write, without needing a native SDK. */
function introspectConfig(variant: string | undefined) {
    const output = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        {
            cwd: path.resolve(__dirname, '../..'),
            env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            encoding: 'utf8',
        },
    );
    const config = JSON.parse(output);
    const { android, ios } = config._internal.modResults;
    const { manifest } = android.manifest;
    return {
        config,
        manifest,
        mainActivity: manifest.application[0].activity[0],
        androidStrings: Object.fromEntries(android.strings.resources.string.map((node) => [node.$.name, node._])),
        infoPlist: ios.infoPlist,
    };
}

describe.each([
    { variant: undefined, name: 'Mobsmith', applicationId: 'app.mobsmith', schemes: ['mobsmith'] },
    {
        variant: 'development',
        name: 'Mobsmith (dev)',
        applicationId: 'app.mobsmith.dev',
        schemes: ['mobsmith-dev', 'exp+mobsmith'],
    },
])('with APP_VARIANT $variant', ({ variant, name, applicationId, schemes }) => {
    const { config, manifest, mainActivity, androidStrings, infoPlist } = introspectConfig(variant);

    it('takes the version from package.json', () => {
        expect(config.version).toBe(packageJson.version);
    });

    describe('the Android app', () => {
        it(`is named ${name}`, () => {
            expect(androidStrings.app_name).toBe(name);
        });

        it(`has the package ${applicationId}`, () => {
            expect(config.android.package).toBe(applicationId);
        });

        it('handles only the schemes of its variant', () => {
            const dataNodes = mainActivity['intent-filter'].flatMap((filter) => filter.data ?? []);

            expect(dataNodes.map((node) => node.$['android:scheme'])).toEqual(schemes);
        });

        it('declares a query for the package and scheme of the game', () => {
            expect(manifest.queries).toContainEqual({
                package: [{ $: { 'android:name': 'com.mojang.minecraftpe' } }],
                intent: [
                    {
                        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
                        data: [{ $: { 'android:scheme': 'minecraft' } }],
                    },
                ],
            });
        });

        it('disallows backup', () => {
            expect(manifest.application[0].$['android:allowBackup']).toBe('false');
        });

        it.each(['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])(
            'removes the %s permission',
            (permission) => {
                expect(manifest['uses-permission']).toContainEqual({
                    $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
                });
            },
        );

        it('requests only INTERNET and VIBRATE in its own manifest', () => {
            const requestedNodes = manifest['uses-permission'].filter((node) => node.$['tools:node'] !== 'remove');

            expect(requestedNodes.map((node) => node.$['android:name'])).toEqual([
                'android.permission.INTERNET',
                'android.permission.VIBRATE',
            ]);
        });

        it('is locked to portrait', () => {
            expect(mainActivity.$['android:screenOrientation']).toBe('portrait');
        });

        it('uses the dark interface style', () => {
            expect(androidStrings.expo_system_ui_user_interface_style).toBe('dark');
        });

        it('disables right-to-left layout', () => {
            expect(androidStrings.ExpoLocalization_supportsRTL).toBe('false');
        });
    });

    describe('the iOS app', () => {
        it(`is named ${name}`, () => {
            expect(infoPlist.CFBundleDisplayName).toBe(name);
        });

        it(`has the bundle identifier ${applicationId}`, () => {
            expect(config.ios.bundleIdentifier).toBe(applicationId);
        });

        it('handles only the schemes of its variant', () => {
            const declaredSchemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

            expect(new Set(declaredSchemes)).toEqual(new Set([...schemes, applicationId]));
        });

        it('declares a query for the scheme of the game', () => {
            expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['minecraft']);
        });

        it('declares that it uses no encryption', () => {
            expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
        });

        it('supports tablets', () => {
            expect(config.ios.supportsTablet).toBe(true);
        });

        it('is locked to portrait', () => {
            expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
                'UIInterfaceOrientationPortrait',
                'UIInterfaceOrientationPortraitUpsideDown',
            ]);
        });

        it('declares no other orientations for iPads', () => {
            expect(infoPlist).not.toHaveProperty(['UISupportedInterfaceOrientations~ipad']);
        });

        it('uses the dark interface style', () => {
            expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
        });

        it('disables right-to-left layout', () => {
            expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
        });
    });
});
