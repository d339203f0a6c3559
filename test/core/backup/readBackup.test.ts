import { mapKeys, mapValues, omit, range } from 'es-toolkit';
import { strFromU8, strToU8, zipSync } from 'fflate';

import { buildBackup } from '@/core/backup/buildBackup';
import { createBackupFiles } from '@/core/backup/createBackupFiles';
import { readBackup } from '@/core/backup/readBackup';
import { buildAddon } from '@/core/compiler/buildAddon';
import { createBitmap } from '@/core/paint/bitmap';
import { encodePng } from '@/core/paint/png';
import { createCompilerInput } from '@/dev/samples/sampleMod';

import { createIconSample } from '../../support/testStorage';

const firstSample = createIconSample('Drachenhöhle 龍');
const secondSample = createIconSample('Second');
const FILES = createBackupFiles([firstSample, secondSample], new Date('2027-01-08T12:00:00Z'));
const ZIP_BYTES = zipSync(FILES);
const INDEX_PATH = 'mobsmith-backup.json';
const DOCUMENT_PATH = `mods/${firstSample.mod.id}/mod.json`;
const TEXTURE_PATH = `mods/${firstSample.mod.id}/textures/${firstSample.mod.icon.id}.png`;

const readJson = (path) => JSON.parse(strFromU8(FILES[path]));
const zipWithFile = (path, bytes) => zipSync({ ...FILES, [path]: bytes });
const zipWithFields = (path, fields) => zipWithFile(path, strToU8(JSON.stringify({ ...readJson(path), ...fields })));

function zipWithConvertedJson(convertText) {
    const convertFile = (path) => strToU8(convertText(JSON.stringify(readJson(path), null, 4)));
    return zipSync(mapValues(FILES, (bytes, path) => (path.endsWith('.json') ? convertFile(path) : bytes)));
}

/** Overwrites the byte that follows the first occurrence of `marker`. */
function overwriteByte(zipBytes, marker, value) {
    const bytes = Buffer.from(zipBytes);
    bytes[bytes.indexOf(marker) + marker.length] = value;
    return new Uint8Array(bytes);
}

/** Creates a small archive whose central header declares `inflatedByteCount`. */
function zipWithDeclaredSize(inflatedByteCount) {
    const bytes = Buffer.from(zipSync({ [INDEX_PATH]: FILES[INDEX_PATH] }, { level: 0 }));
    const inflatedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(inflatedByteCount, inflatedSizeOffset);
    return bytes;
}

/** Sets a 16-bit field in the central header of the first entry. */
function zipWithHeaderField(files, fieldOffset, value) {
    const bytes = Buffer.from(zipSync(files));
    bytes.writeUInt16LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
    return bytes;
}

const zipWithEncryptedFlag = (files) => zipWithHeaderField(files, 8, 1);
const zipWithCompressionMethod = (files, method) => zipWithHeaderField(files, 10, method);

it.each([
    ['unchanged', ZIP_BYTES],
    ['inside wrapper directories', zipSync({ Téléchargements: { 'backup (1)': { ...FILES } } })],
    [
        'with macOS metadata',
        zipSync({ backup: { ...FILES, '.DS_Store': strToU8('x') }, [`__MACOSX/backup/._${INDEX_PATH}`]: strToU8('x') }),
    ],
    [
        'that was compressed again',
        zipSync({ 'mobsmith-backup-2027-01-08 (1).zip': ZIP_BYTES, '__MACOSX/._mobsmith-backup.zip': strToU8('x') }),
    ],
    ['beside an older backup file', zipWithFile('mobsmith-backup-2026-12-24.zip', zipSync({}))],
    ['beside an encrypted file', zipWithEncryptedFlag({ 'diary.txt': strToU8('x'), ...FILES })],
    ['with backslashes', zipSync(mapKeys(FILES, (_, path) => path.replaceAll('/', '\\')))],
    ['with ./ prefixes', zipSync(mapKeys(FILES, (_, path) => `./${path}`))],
    ['with CRLF', zipWithConvertedJson((text) => text.replaceAll('\n', '\r\n'))],
    ['with byte order marks', zipWithConvertedJson((text) => `\uFEFF${text}`)],
    [
        'with a repeated index entry',
        zipWithFields(INDEX_PATH, { mods: [...readJson(INDEX_PATH).mods, readJson(INDEX_PATH).mods[0]] }),
    ],
])('reads a backup %s', async (_, zipBytes) => {
    expect(await readBackup(zipBytes)).toEqual({
        createdAt: '2027-01-08T12:00:00.000Z',
        bundles: [firstSample, secondSample],
        unreadableMods: [],
    });
});

it.each([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a PNG', 'notZip', () => FILES[TEXTURE_PATH]],
    ['half of a backup', 'truncated', () => ZIP_BYTES.slice(0, ZIP_BYTES.length / 2)],
    ['the first 4 bytes of a backup', 'truncated', () => ZIP_BYTES.slice(0, 4)],
    ['an empty zip', 'notBackup', () => zipSync({})],
    ['another zip', 'notBackup', () => zipSync({ 'homework.txt': strToU8('x') })],
    ['two backups in one zip', 'multipleBackups', () => zipSync({ first: { ...FILES }, second: { ...FILES } })],
    [
        'two backup files in one zip',
        'multipleBackups',
        () => zipSync({ 'mobsmith-backup-1.zip': ZIP_BYTES, 'mobsmith-backup-2.zip': ZIP_BYTES }),
    ],
    [
        'a corrupt backup file in a zip',
        'truncated',
        () => overwriteByte(zipSync({ 'mobsmith-backup.zip': ZIP_BYTES }), 'mobsmith-backup.zip', 0xff),
    ],
    [
        'a backup that was compressed twice more',
        'notBackup',
        () => zipSync({ 'mobsmith-backup.zip': zipSync({ 'mobsmith-backup.zip': ZIP_BYTES }) }),
    ],
    ['a backup with a password', 'encrypted', () => zipWithEncryptedFlag(FILES)],
    ['a backup compressed with bzip2', 'unsupportedCompression', () => zipWithCompressionMethod(FILES, 12)],
    ['a backup compressed with LZMA', 'unsupportedCompression', () => zipWithCompressionMethod(FILES, 14)],
    ['a truncated index', 'damagedIndex', () => zipWithFile(INDEX_PATH, strToU8('{'))],
    ['a path as a mod id', 'damagedIndex', () => zipWithFields(INDEX_PATH, { mods: [{ id: '../a', name: 'A' }] })],
    ['format version 2', 'newerFormat', () => zipWithFields(INDEX_PATH, { formatVersion: 2, mods: null })],
    ['a ../ path', 'unsafePath', () => zipWithFile('mods/../../a', strToU8('x'))],
    ['a ..\\ path', 'unsafePath', () => zipWithFile('..\\a', strToU8('x'))],
    ['an absolute path', 'unsafePath', () => zipWithFile('/a', strToU8('x'))],
    ['a file above 100 MB', 'fileTooLarge', () => new Uint8Array(100_000_001)],
    ['content above 200 MB', 'contentTooLarge', () => zipWithDeclaredSize(200_000_001)],
    [
        '50,001 entries',
        'tooManyEntries',
        () => zipSync(Object.fromEntries(range(50_001).map((index) => [index, new Uint8Array()])), { level: 0 }),
    ],
])('refuses %s as %s', async (_, code, createBytes) => {
    await expect(readBackup(createBytes())).rejects.toMatchObject({ code });
});

it('refuses an exported add-on', async () => {
    const { bytes } = await buildAddon(await createCompilerInput(secondSample));

    await expect(readBackup(bytes)).rejects.toMatchObject({ code: 'addon' });
});

it.each([
    ['a missing document', 'damagedDocument', zipSync(omit(FILES, [DOCUMENT_PATH]))],
    ['an invalid document', 'damagedDocument', zipWithFields(DOCUMENT_PATH, { elements: [{ kind: 'spaceship' }] })],
    ['the document of another mod', 'damagedDocument', zipWithFields(DOCUMENT_PATH, { id: secondSample.mod.id })],
    ['a corrupt deflate stream', 'damagedDocument', overwriteByte(ZIP_BYTES, DOCUMENT_PATH, 0xff)],
    [
        'a changed digit',
        'damagedDocument',
        overwriteByte(zipSync(FILES, { level: 0 }), '"version":[', '7'.charCodeAt(0)),
    ],
    ['a newer document', 'newerFormat', zipWithFields(DOCUMENT_PATH, { formatVersion: 2 })],
    ['a missing PNG', 'damagedTexture', zipSync(omit(FILES, [TEXTURE_PATH]))],
    ['a truncated PNG', 'damagedTexture', zipWithFile(TEXTURE_PATH, FILES[TEXTURE_PATH].slice(0, -1))],
    ['a corrupt PNG', 'damagedTexture', zipWithFile(TEXTURE_PATH, overwriteByte(FILES[TEXTURE_PATH], 'IDAT', 0))],
    ['a wrong-sized PNG', 'wrongTextureSize', zipWithFile(TEXTURE_PATH, encodePng(createBitmap(64, 32)))],
])('reports %s as %s and reads the other mod', async (_, fault, zipBytes) => {
    const { bundles, unreadableMods } = await readBackup(zipBytes);

    expect(unreadableMods).toEqual([{ id: firstSample.mod.id, name: 'Drachenhöhle 龍', fault }]);
    expect(bundles).toEqual([secondSample]);
});

it('confines a corrupt deflate stream to one of the mods that are extracted together', async () => {
    const otherSamples = range(20).map((index) => createIconSample(`Mod ${index}`));
    const zipBytes = await buildBackup([firstSample, ...otherSamples], new Date());

    const { bundles } = await readBackup(overwriteByte(zipBytes, DOCUMENT_PATH, 0xff));

    expect(bundles).toEqual(otherSamples);
});

it('does not build a backup that it would refuse', async () => {
    const oversizedBundle = { mod: firstSample.mod, texturePngs: new Map([['a', new Uint8Array(200_000_001)]]) };

    await expect(buildBackup([oversizedBundle], new Date())).rejects.toThrow('inflated size must be at most 200 MB');
});
