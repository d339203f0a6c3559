import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Stands for the backups that users hold. If a test of it fails, migrate the format and leave the file unchanged. */
export function readVersion1Fixture() {
    return new Uint8Array(readFileSync(join(__dirname, 'version1Fixture.zip')));
}
