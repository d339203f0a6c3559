import { changeTriggerEvent } from '@/core/mod/mechanic/ruleEdits';
import { createVanillaReference } from '@/core/mod/reference';

function createHitRule() {
    return { trigger: { event: 'mobHit', subject: createVanillaReference('bone') }, cooldownSeconds: 0 };
}

it.each([
    ['itemUsed', 'minecraft:bone'],
    ['foodEaten', 'minecraft:apple'],
    ['mobDefeated', 'minecraft:zombie'],
    ['blockBroken', 'minecraft:gold_block'],
])('changes a hit with a bone to %s with %s', (event, expectedId) => {
    const rule = createHitRule();

    changeTriggerEvent(rule, event, { elements: [] });

    expect(rule.trigger).toEqual({ event, subject: { source: 'vanilla', id: expectedId } });
});

it('prefers an element of the mod as the new subject', () => {
    const rule = createHitRule();

    changeTriggerEvent(rule, 'foodEaten', { elements: [{ id: 'burger', kind: 'food' }] });

    expect(rule.trigger.subject).toEqual({ source: 'mod', id: 'burger' });
});

it('raises a cooldown of 0 to 1 second for a used item', () => {
    const rule = createHitRule();

    changeTriggerEvent(rule, 'itemUsed', { elements: [] });

    expect(rule.cooldownSeconds).toBe(1);
});
