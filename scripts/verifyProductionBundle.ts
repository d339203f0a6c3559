// Checks the output of `expo export --platform android --platform ios --source-maps`.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC_NUMBER = Buffer.from('c61fbc03c103191f', 'hex');
const MAX_BYTECODE_BYTE_COUNT = 9_000_000;

// Expo lists each source relative to the project root, with a leading slash.
const FORBIDDEN_SOURCE_PREFIXES = ['/dev/', '/scripts/', '/test/'];
const REQUIRED_SOURCE_PREFIX = '/services/device/';

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() }).optional()) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type BundleSize = { platform: string; byteCount: number };

/** Throws unless each platform has a Hermes bundle within budget, with the device services and no development code. */
export function verifyProductionBundle(outputDirectory: string): BundleSize[] {
    const bundleSizes = PLATFORMS.map((platform) => verifyHermesBundle(outputDirectory, platform));
    const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    for (const sourceMapPath of filePaths.filter((filePath) => filePath.endsWith('.map'))) {
        verifySourceMap(path.join(outputDirectory, sourceMapPath));
    }
    return bundleSizes;
}

function verifyHermesBundle(outputDirectory: string, platform: string): BundleSize {
    const metadataPath = path.join(outputDirectory, 'metadata.json');
    const platformMetadata = metadataSchema.parse(readJson(metadataPath)).fileMetadata[platform];
    if (platformMetadata === undefined) {
        throw new Error(`${metadataPath} lists no ${platform} bundle`);
    }

    const bundlePath = path.join(outputDirectory, platformMetadata.bundle);
    const bytes = readFileSync(bundlePath);
    if (!bytes.subarray(0, HERMES_MAGIC_NUMBER.length).equals(HERMES_MAGIC_NUMBER)) {
        throw new Error(`${bundlePath} is not Hermes bytecode`);
    }
    if (bytes.byteLength > MAX_BYTECODE_BYTE_COUNT) {
        throw new Error(`${bundlePath} must have at most ${MAX_BYTECODE_BYTE_COUNT} bytes, got ${bytes.byteLength}`);
    }
    if (!existsSync(`${bundlePath}.map`)) {
        throw new Error(`${bundlePath} has no source map; export with --source-maps`);
    }
    return { platform, byteCount: bytes.byteLength };
}

function verifySourceMap(sourceMapPath: string): void {
    const { sources } = sourceMapSchema.parse(readJson(sourceMapPath));
    const forbiddenSources = sources.filter((source) =>
        FORBIDDEN_SOURCE_PREFIXES.some((prefix) => source.startsWith(prefix)),
    );
    if (forbiddenSources.length > 0) {
        throw new Error(`${sourceMapPath} lists development files: ${forbiddenSources.join(', ')}`);
    }
    // Also fails if Expo changes the path format, which would make the check above pass for any bundle.
    if (!sources.some((source) => source.startsWith(REQUIRED_SOURCE_PREFIX))) {
        throw new Error(`${sourceMapPath} lists no file from ${REQUIRED_SOURCE_PREFIX}`);
    }
}

function readJson(filePath: string): unknown {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

if (require.main === module) {
    for (const { platform, byteCount } of verifyProductionBundle('dist')) {
        console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB of Hermes bytecode`);
    }
}
