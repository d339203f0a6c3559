import { createFlatIcon } from '../itemIcon';
import { PALETTE } from './palette';

const HELMET = `
    ................
    ................
    .....oooooo.....
    ...oohhhllmoo...
    ..ohhwhlhmmmmo..
    ..ohwlllhmmmdo..
    .ohhllllhmmmddo.
    .ohllmmmlmmmddo.
    .olddddlmdddddo.
    .olmooolmooomdo.
    .olmooolmooomdo.
    .olmmoomdoommdo.
    .olmmdoooolmddo.
    ..omddo..omddo..
    ...ooo....ooo...
    ................
`;

const CHESTPLATE = `
    ................
    ..oooo....oooo..
    .ohhllo..ollmmo.
    ohwhllmoollmmmdo
    ohhlllhllmmmmddo
    olmdhllhmmmdmddo
    omddhwlhmmmddddo
    .ooohllhmmmdooo.
    ...olllhmmddo...
    ...odlmlmmddo...
    ...oldddddmdo...
    ...ollmmmmmdo...
    ...olmmmmdddo...
    ....ommddddo....
    .....oooooo.....
    ................
`;

const LEGGINGS = `
    ................
    ...oooooooooo...
    ..ohhhlllmmmdo..
    ..oddddhhddddo..
    ..ohllllmmmmdo..
    ..ohwlmmmlmmdo..
    ..ohllmddlmmdo..
    ..ohlmdoolmmdo..
    ..ohlmdoolmmdo..
    ..ohhldoohlmdo..
    ..oldddooldddo..
    ..ollmdoolmmdo..
    ..ollmdoolmddo..
    ..olmddoomdddo..
    ...oooo..oooo...
    ................
`;

const BOOTS = `
    ................
    ................
    ................
    ...oooo..oooo...
    ..ohhlmoohhlmo..
    ..oddddooddddo..
    ..ohlmdoohlmdo..
    ..ohlmdoohlmdo..
    ..ohlmdoollmdo..
    .ohllmdoollmmmo.
    ohwlmmdoolmmhlmo
    ollmmmdoolmmmmdo
    oddddddooddddddo
    .oooooo..oooooo.
    ................
    ................
`;

export const ARMOR_ICONS = {
    iron_helmet: createFlatIcon(HELMET, [PALETTE.iron]),
    diamond_helmet: createFlatIcon(HELMET, [PALETTE.diamond]),
    netherite_helmet: createFlatIcon(HELMET, [PALETTE.netherite]),
    leather_chestplate: createFlatIcon(CHESTPLATE, [PALETTE.leather]),
    iron_chestplate: createFlatIcon(CHESTPLATE, [PALETTE.iron]),
    diamond_chestplate: createFlatIcon(CHESTPLATE, [PALETTE.diamond]),
    netherite_chestplate: createFlatIcon(CHESTPLATE, [PALETTE.netherite]),
    iron_leggings: createFlatIcon(LEGGINGS, [PALETTE.iron]),
    diamond_leggings: createFlatIcon(LEGGINGS, [PALETTE.diamond]),
    netherite_leggings: createFlatIcon(LEGGINGS, [PALETTE.netherite]),
    iron_boots: createFlatIcon(BOOTS, [PALETTE.iron]),
    diamond_boots: createFlatIcon(BOOTS, [PALETTE.diamond]),
    netherite_boots: createFlatIcon(BOOTS, [PALETTE.netherite]),
};
