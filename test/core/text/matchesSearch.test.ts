import { matchesSearch } from '@/core/text/matchesSearch';

it.each([
    ['Polar Bear', ''],
    ['Polar Bear', 'BEAR '],
    ['Polar Bear', 'bear pol'],
    ['Ender Dragon', 'enderdragon'],
    ['Iron Ingot', 'iron_ingot'],
    ['T-Rex', 'trex'],
    ['T-Rex', 't rex'],
    ['T-Rex', 't-rex'],
    ['Jack o’Lantern', "o'lantern"],
    ['Dragón', 'dragon'],
    ['Дракон', 'дра'],
    ['ゾンビ', 'ｿﾞﾝﾋﾞ'],
    ['ゾンビ', 'ぞんび'],
    ['좀비', '조'],
    ['İskelet', 'iskelet'],
    ['Kılıç', 'KILIC'],
    ['Süßbeeren', 'suss'],
])('finds %j by %j', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
});

it.each([
    ['Polar Bear', 'polar fox'],
    ['Squid ocean tentacles', 'antent'],
    ['Polar Bear', '.*'],
])('does not find %j by %j', (text, query) => {
    expect(matchesSearch(text, query)).toBe(false);
});
