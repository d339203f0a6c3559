import { createDefaultModName, createUniqueName } from '@/core/mod/displayNames';
import { translateToEnglish } from '@/dev/samples/sampleMod';

it.each([
    ['Wolf', 'Wolf Mod'],
    ['The Very Long Name of My Best Ox', 'The Very Long Name of My Best Ox'],
])('names the mod of %j %j', (elementName, expected) => {
    expect(createDefaultModName(elementName, translateToEnglish)).toBe(expected);
});

it.each([
    ['Wolf', ['Cat'], 'Wolf'],
    ['Wolf', ['Wolf'], 'Wolf 2'],
    ['Wolf', ['Wolf', 'Wolf 2'], 'Wolf 3'],
    ['Area 51', ['Area 51'], 'Area 52'],
    ['Agent 007', ['Agent 007'], 'Agent 007 2'],
    ['Boss 99999999999999999999', ['Boss 99999999999999999999'], 'Boss 99999999999999999999 2'],
])('turns %j beside %j into %j', (name, existingNames, expected) => {
    expect(createUniqueName(name, existingNames)).toBe(expected);
});

it('shortens a name of the maximum length to fit its number', () => {
    const name = 'The Very Long Name of My Best Ox';

    expect(createUniqueName(name, [name])).toBe('The Very Long Name of My Best 2');
});

it('does not split a surrogate pair', () => {
    expect(createUniqueName(`a${'🐉'.repeat(16)}`, [])).toBe(`a${'🐉'.repeat(15)}`);
});
