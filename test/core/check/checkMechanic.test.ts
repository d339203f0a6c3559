import { checkMod } from '@/core/check/checkMod';
import { applyEdit } from '@/core/mod/modEdit';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleContext, translateToEnglish } from '@/dev/samples/sampleMod';
import { createTestMechanic } from '@/test/support/mechanicWorld';
import { createTestSample } from '@/test/support/testSample';

const BLANK_MESSAGE = { type: 'message', target: 'player', text: '##', channel: 'chat' };

function createMechanicMod(template, fields) {
    return createTestSample((context) => createTestMechanic(template, context, fields)).mod;
}

/** `arrangeElements` receives the new mechanic, its mob or item, and the edit context. */
function createArrangedMod(template, arrangeElements) {
    return createTestSample((context) => arrangeElements(...createTestMechanic(template, context), context)).mod;
}

function createDuplicatedMod(template) {
    return createArrangedMod(template, (mechanic, element, { generateId }) => [
        mechanic,
        { ...mechanic, id: generateId(), displayName: 'Copy' },
        element,
    ]);
}

function describeProblems(mod) {
    return checkMod(mod).map(
        ({ severity, field, titleId, values }) => `${severity} at ${field}: ${translateToEnglish(titleId, values)}`,
    );
}

function applyFirstFix(mod) {
    return applyEdit(mod, checkMod(mod)[0].fix.edit, createSampleContext('fix'), new Date());
}

it.each([
    ['necromancer', { phaseCount: 0 }, 'error at phaseCount: Necromancer Boss has no phases'],
    ['hunt', { target: null }, 'error at target: Monster Hunt has no target'],
    ['shards', { sourceMob: null }, 'error at sourceMob: Nothing drops the shards of Shard Quest'],
    ['trader', { trades: [] }, 'error at trades: Trader has no trades'],
    ['trader', { mob: createVanillaReference('cow') }, 'error at mob: Trader needs one of your mobs'],
    ['starterKit', { stacks: [] }, 'error at stacks: Starter Kit is empty'],
    ['rule', { actions: [] }, 'error at actions: My Own Rule does nothing yet'],
    ['rule', { actions: [BLANK_MESSAGE] }, 'warning at actions.0: My Own Rule has an empty message'],
])('reports %s with %j', (template, fields, expectedProblem) => {
    expect(describeProblems(createMechanicMod(template, fields))).toEqual([expectedProblem]);
});

it.each([
    ['necromancer', { phaseCount: 0 }],
    ['shards', { sourceMob: null }],
    ['trader', { trades: [] }],
    ['starterKit', { stacks: [] }],
])('fixes %s with %j', (template, fields) => {
    expect(checkMod(applyFirstFix(createMechanicMod(template, fields)))).toEqual([]);
});

it.each([
    ['necromancer', 'mob'],
    ['shards', 'shard'],
    ['nightWaves', 'horn'],
    ['fireSword', 'item'],
    ['trader', 'mob'],
    ['rule', 'trigger'],
])('reports the deleted element of %s at the field %s', (template, field) => {
    const mod = createArrangedMod(template, (mechanic) => [mechanic]);

    expect(checkMod(mod)).toMatchObject([{ field, titleId: 'problem.deletedReference.title' }]);
});

it.each([
    ['necromancer', 'error at mob: Copy needs a mob of its own'],
    ['shards', 'error at shard: Copy needs a shard of its own'],
])('reports a second %s with the same element', (template, expectedProblem) => {
    expect(describeProblems(createDuplicatedMod(template))).toEqual([expectedProblem]);
});

it.each(['necromancer', 'trader', 'shards'])('fixes a second %s by copying the element', (template) => {
    expect(checkMod(applyFirstFix(createDuplicatedMod(template)))).toEqual([]);
});

it('reports a boss that summons itself', () => {
    const mod = createArrangedMod('necromancer', (boss, mob) => [{ ...boss, minion: boss.mob }, mob]);

    expect(describeProblems(mod)).toEqual(['error at minion: The minion of Necromancer Boss is a boss']);
});

it('warns of a boss that explodes', () => {
    const mod = createArrangedMod('necromancer', (boss, mob) => [boss, { ...mob, attackStyle: 'explode' }]);

    expect(describeProblems(mod)).toEqual(['warning at mob: The boss of Necromancer Boss blows itself up']);
});

it('reports a quest whose reward is its shard', () => {
    const mod = createArrangedMod('shards', (quest, shard) => [
        { ...quest, reward: { item: quest.shard, count: 9 } },
        shard,
    ]);

    expect(describeProblems(mod)).toEqual(['error at reward: The prize of Shard Quest is its own shard']);
});

it('accepts a quest without a source mob if another mob drops the shard', () => {
    const mod = createArrangedMod('shards', (quest, shard, context) => {
        const drops = [{ item: createElementReference(shard.id), minCount: 1, maxCount: 1, chancePercent: 50 }];
        return [{ ...quest, sourceMob: null }, shard, createPaintedMob('ghost', context, { drops })];
    });

    expect(checkMod(mod)).toEqual([]);
});
