import { delay } from 'es-toolkit';

import { StorageFullError } from '@/services/FileStore';
import { createAutosaver } from '@/storage/createAutosaver';

const FIRST_DRAFT = { id: 'a', name: 'First' };
const SECOND_DRAFT = { id: 'a', name: 'Second' };
const OTHER_MOD = { id: 'b', name: 'Other' };

let writeMod;
let autosaver;

beforeEach(() => {
    jest.useFakeTimers();
    writeMod = jest.fn().mockResolvedValue(undefined);
    autosaver = createAutosaver(writeMod);
    autosaver.scheduleSave(FIRST_DRAFT);
});

it('writes only the latest of several quick edits', async () => {
    autosaver.scheduleSave(SECOND_DRAFT);

    await jest.advanceTimersByTimeAsync(400);

    expect(writeMod.mock.calls).toEqual([[SECOND_DRAFT]]);
});

it('does not postpone the save while edits continue', async () => {
    await jest.advanceTimersByTimeAsync(300);
    autosaver.scheduleSave(SECOND_DRAFT);

    await jest.advanceTimersByTimeAsync(100);

    expect(writeMod).toHaveBeenCalledTimes(1);
});

it('saves an edit that arrives during a write', async () => {
    writeMod.mockImplementationOnce(async () => autosaver.scheduleSave(SECOND_DRAFT));

    await jest.runAllTimersAsync();

    expect(writeMod.mock.calls).toEqual([[FIRST_DRAFT], [SECOND_DRAFT]]);
});

it.each([
    ['storageFull', new StorageFullError('documents/a')],
    ['unknown', new Error('EIO')],
])('reports the failure %s', async (expectedFailure, error) => {
    writeMod.mockRejectedValue(error);

    await autosaver.flushAll();

    expect(autosaver.getFailure()).toBe(expectedFailure);
});

it('rejects a failed flush of one mod and keeps its draft', async () => {
    writeMod.mockRejectedValue(new Error('EIO'));

    await expect(autosaver.flushMod('a')).rejects.toThrow('EIO');

    expect(autosaver.listDrafts()).toEqual([FIRST_DRAFT]);
});

it('retries until a write succeeds', async () => {
    const failures = [];
    autosaver.subscribeToFailure(() => failures.push(autosaver.getFailure()));
    writeMod.mockRejectedValueOnce(new Error('EIO')).mockRejectedValueOnce(new Error('EIO'));

    await jest.runAllTimersAsync();

    expect(failures).toEqual(['unknown', 'unknown', null]);
});

it('saves other mods when one fails', async () => {
    autosaver.scheduleSave(OTHER_MOD);
    writeMod.mockRejectedValueOnce(new Error('EIO'));

    await autosaver.flushAll();

    expect(autosaver.listDrafts()).toEqual([FIRST_DRAFT]);
});

it('clears the failure of a discarded draft', async () => {
    writeMod.mockRejectedValue(new Error('EIO'));
    await autosaver.flushAll();

    autosaver.discardDraft('a');

    expect(autosaver.getFailure()).toBeNull();
});

it('does not save during an exclusive operation', async () => {
    void autosaver.runExclusive(() => delay(5000));

    await jest.advanceTimersByTimeAsync(4999);

    expect(writeMod).not.toHaveBeenCalled();
});

it('saves when an exclusive operation ends', async () => {
    void autosaver.runExclusive(() => delay(5000));

    await jest.advanceTimersByTimeAsync(5000);

    expect(writeMod).toHaveBeenCalledTimes(1);
});

it('runs no scheduled save while saving is paused', async () => {
    autosaver.pauseSaving();

    await jest.runAllTimersAsync();

    expect(writeMod).not.toHaveBeenCalled();
});

it('runs a postponed save when saving resumes', async () => {
    autosaver.pauseSaving();
    await jest.runAllTimersAsync();

    autosaver.resumeSaving();
    await jest.runAllTimersAsync();

    expect(writeMod).toHaveBeenCalledTimes(1);
});

it('flushes on request while saving is paused', async () => {
    autosaver.pauseSaving();

    await autosaver.flushAll();

    expect(writeMod).toHaveBeenCalledTimes(1);
});
