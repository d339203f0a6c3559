import { describeMechanic } from '@/core/mod/mechanic/describeMechanic';
import { createAction } from '@/core/mod/mechanic/ruleEdits';
import { translateToEnglish } from '@/dev/samples/sampleMod';
import { createTestMechanic } from '@/test/support/mechanicWorld';
import { createTestSample } from '@/test/support/testSample';

function listSentences(template, fields) {
    const { mod } = createTestSample((context) => createTestMechanic(template, context, fields));
    return describeMechanic(mod.elements[0], mod, translateToEnglish).map(({ id, values }) =>
        translateToEnglish(id, { ...values, b: (chunks) => chunks.join('') }),
    );
}

it.each([
    ['necromancer', {}, 'Bone King fights in 3 phases, faster and stronger in each one. Every phase calls 3 × Husk.'],
    ['necromancer', { phaseCount: 1, minionsPerPhase: 0 }, 'Bone King fights in 1 phase.'],
    ['shards', {}, 'Collect 5 × Dragon Shard. Zombie drops one 50% of the time.'],
    ['shards', { sourceMob: null }, 'Collect 5 × Dragon Shard.'],
    ['hunt', { target: null }, 'Pick a mob to hunt.'],
    [
        'cursedBlade',
        {},
        'Hit a mob with Soul Stealer and it gets Wither for 5 seconds. You heal 2 hearts. The price is Hunger.',
    ],
    ['trader', { trades: [] }, 'Merchant has nothing to trade yet.'],
])('describes %s with %j', (template, fields, expectedText) => {
    expect(listSentences(template, fields)[0]).toBe(expectedText);
});

it('describes the trigger, action, chance and cooldown of a rule', () => {
    expect(listSentences('rule', { chancePercent: 25, cooldownSeconds: 3 })).toEqual([
        'When you use Magic Staff:',
        'Lightning strikes in front of you.',
        'It works 25% of the time.',
        'It recharges in 3 seconds.',
    ]);
});

it.each([
    ['effect', 'You get Speed for 10 seconds.'],
    ['explosion', 'There is an explosion in front of you.'],
    ['summon', 'Wolf appears.'],
    ['give', 'You get 1 × Diamond.'],
    ['message', 'You see “Abracadabra!”.'],
    ['sound', 'The Level up sound plays.'],
    ['projectile', 'You shoot a fireball.'],
    ['teleport', 'You teleport 8 blocks forwards.'],
    ['ignite', 'Mobs near you burn for 5 seconds.'],
])('describes a new %s action', (type, expectedText) => {
    expect(listSentences('rule', { actions: [createAction(type, translateToEnglish)] })[1]).toBe(expectedText);
});
