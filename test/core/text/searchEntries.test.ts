import { searchEntries } from '@/core/text/searchEntries';

const WOLF = { label: 'Lobo', keywords: 'perro mascota' };
const HOT_DOG = { label: 'Perro caliente', keywords: '' };
const ENGLISH_TEXTS = new Map([
    ['Lobo', ['Wolf']],
    ['perro mascota', ['dog pet']],
]);

it.each(['lobo', 'mascota', 'wolf', 'pet'])('finds an entry by %j', (query) => {
    expect(searchEntries([WOLF, HOT_DOG], query, ENGLISH_TEXTS)).toEqual([WOLF]);
});

it('lists matches by label before matches by keyword', () => {
    expect(searchEntries([WOLF, HOT_DOG], 'perro', ENGLISH_TEXTS)).toEqual([HOT_DOG, WOLF]);
});
