import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { verifyProductionBundle } from '@/scripts/verifyProductionBundle';

const ANDROID_BUNDLE_PATH = '_expo/static/js/android/index-1a.hbc';
const IOS_BUNDLE_PATH = '_expo/static/js/ios/index-2b.hbc';
const PRODUCTION_SOURCES = ['/index.tsx', '/services/device/deviceServices.ts'];

let outputDirectory: string;

function writeOutputFile(relativePath: string, content: string | Buffer) {
    const filePath = path.join(outputDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
}

function writeMetadata(fileMetadata) {
    writeOutputFile('metadata.json', JSON.stringify({ fileMetadata }));
}

function writeSourceMap(bundlePath: string, sources: string[]) {
    writeOutputFile(`${bundlePath}.map`, JSON.stringify({ sources }));
}

beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'mobsmith-export-'));
    writeMetadata({ android: { bundle: ANDROID_BUNDLE_PATH }, ios: { bundle: IOS_BUNDLE_PATH } });
    writeOutputFile(ANDROID_BUNDLE_PATH, Buffer.alloc(100, 'c61fbc03c103191f', 'hex'));
    writeOutputFile(IOS_BUNDLE_PATH, Buffer.alloc(90, 'c61fbc03c103191f', 'hex'));
    writeSourceMap(ANDROID_BUNDLE_PATH, PRODUCTION_SOURCES);
    writeSourceMap(IOS_BUNDLE_PATH, PRODUCTION_SOURCES);
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('returns the size of each bundle of a valid export', () => {
    expect(verifyProductionBundle(outputDirectory)).toEqual([
        { platform: 'android', byteCount: 100 },
        { platform: 'ios', byteCount: 90 },
    ]);
});

it('throws when a platform has no bundle', () => {
    writeMetadata({ android: { bundle: ANDROID_BUNDLE_PATH } });

    expect(() => verifyProductionBundle(outputDirectory)).toThrow('lists no ios bundle');
});

it('throws when a bundle is plain JavaScript', () => {
    writeOutputFile(ANDROID_BUNDLE_PATH, 'var __BUNDLE_START_TIME__;');

    expect(() => verifyProductionBundle(outputDirectory)).toThrow('index-1a.hbc is not Hermes bytecode');
});

it('throws when a bundle exceeds 9 MB', () => {
    writeOutputFile(ANDROID_BUNDLE_PATH, Buffer.alloc(9_000_001, 'c61fbc03c103191f', 'hex'));

    expect(() => verifyProductionBundle(outputDirectory)).toThrow('must have at most 9000000 bytes, got 9000001');
});

it('throws when a bundle has no source map', () => {
    rmSync(path.join(outputDirectory, `${IOS_BUNDLE_PATH}.map`));

    expect(() => verifyProductionBundle(outputDirectory)).toThrow('index-2b.hbc has no source map');
});

it.each(['/dev/index.tsx', '/scripts/exportSamples.ts', '/test/support/readAddon.ts'])(
    'throws when a source map lists %s',
    (source) => {
        writeSourceMap(IOS_BUNDLE_PATH, [...PRODUCTION_SOURCES, source]);

        expect(() => verifyProductionBundle(outputDirectory)).toThrow(`lists development files: ${source}`);
    },
);

it('accepts a dev directory inside a dependency', () => {
    writeSourceMap(IOS_BUNDLE_PATH, [...PRODUCTION_SOURCES, '/node_modules/library/dev/index.js']);

    expect(() => verifyProductionBundle(outputDirectory)).not.toThrow();
});

it('throws when a source map lists no device service', () => {
    writeSourceMap(ANDROID_BUNDLE_PATH, ['/index.tsx']);

    expect(() => verifyProductionBundle(outputDirectory)).toThrow('lists no file from /services/device/');
});
