import { createRampSprite } from '@/core/catalog/items/rampSprite';
import type { Sprite } from '@/core/catalog/sprites/sprite';
import type { LockColor } from '@/core/mod/structure/structureSchema';

export const LOCK_HEX_COLORS: Record<LockColor, string> = {
    gold: '#F5C23B',
    red: '#F0605A',
    blue: '#5B8FF5',
    green: '#5FCE4E',
    purple: '#AE74F7',
    pink: '#FF8FC0',
    orange: '#F58A2E',
    cyan: '#3ED6CE',
    silver: '#C3CAD9',
    brown: '#B5824F',
};

export const ROOF_TILES = `
    lllllllmlllllllm
    mmmmmmmdmmmmmmmd
    mmmmmmmdmmmmmmmd
    mmmmmmmdmmmmmmmd
    mmmmmmmdmmmmmmmd
    mmmmmmmdmmmmmmmd
    dmmmmmdddmmmmmdd
    dddddddddddddddd
    lllmlllllllmllll
    mmmdmmmmmmmdmmmm
    mmmdmmmmmmmdmmmm
    mmmdmmmmmmmdmmmm
    mmmdmmmmmmmdmmmm
    mmmdmmmmmmmdmmmm
    mmdddmmmmmdddmmm
    dddddddddddddddd
`;

export const WINDOW_PANE = `
    hhhhhhhhhhhhhhhh
    hmmmmmmmmmmmmmmh
    hmmmmwmmmmmmmmmh
    hmmmwmmlmmmmmmmh
    hmmwmmlmmmmmmmmh
    hmwmmlmmmmmmmmmh
    hmmmlmmmmmmmmmmh
    hmmmmmmmmmmmmmmh
    hmmmmmmmmmmmmmmh
    hmmmmmmmmmmmmmmh
    hmmmmmmmmmmmlmmh
    hmmmmmmmmmmlmmmh
    hmmmmmmmmmlmmmmh
    hmmmmmmmmmmmmmmh
    hddddddddddddddh
    hhhhhhhhhhhhhhhh
`;

export const DOOR_UPPER_HALF = `
    oooooooooooooooo
    ollllllllllllllo
    olmmmmmmmmmmmmdo
    olmooooddoooomdo
    olmoLLMddLLMomdo
    olmoLMMddLMMomdo
    olmoMMMddMMMomdo
    olmddddddddddmdo
    olmoLMMddLMMomdo
    olmoMMMddMMMomdo
    olmooooddoooomdo
    olmmmmmmmmmmmmdo
    olmmdmmmdmmmmmdo
    olmmdmmmdmm443do
    olmmdmmmdmm322do
    olmmdmmmdmm211do
`;

export const DOOR_LOWER_HALF = `
    olmmmmmmmmmmmmdo
    olmddddmmddddmdo
    olmdmmlmmdmmlmdo
    olmdmmlmmdmmlmdo
    olmdmmlmmdmmlmdo
    olmdlllmmdlllmdo
    olmmmmmmmmmmmmdo
    olmmmmmmmmmmmmdo
    olmddddmmddddmdo
    olmdmmlmmdmmlmdo
    olmdmmlmmdmmlmdo
    olmdmmlmmdmmlmdo
    olmdlllmmdlllmdo
    olmmmmmmmmmmmmdo
    oddddddddddddddo
    oooooooooooooooo
`;

const LOCK = `
    hhhhhhhhhhhhhhhl
    hlllllllllllllmd
    hlommmmmmmmmmomd
    hlmmmmddddmmmmmd
    hlmmmdkkkklmmmmd
    hlmmdkkkkkklmmmd
    hlmmdkkkkkklmmmd
    hlmmmdkkkklmmmmd
    hlmmmmdkklmmmmmd
    hlmmmmdkklmmmmmd
    hlmmmdkkkklmmmmd
    hlmmmdkkkklmmmmd
    hlmmmmllllmmmmmd
    hlommmmmmmmmmomd
    hmmmmmmmmmmmmmmd
    lddddddddddddddd
`;

const KEY = `
    .....oooooo.....
    ....ohhhllmo....
    ...ohlmoommdo...
    ...ohmo..omdo...
    ...olmo..omdo...
    ...olmmoommdo...
    ....ommmmddo....
    .....oolmoo.....
    ......olmo......
    ......olmooo....
    ......olmmmdo...
    ......olmooo....
    ......olmooo....
    ......olmmmdo...
    ......omdooo....
    .......oo.......
`;

export function createLockSprite(color: LockColor): Sprite {
    return createRampSprite(LOCK, [LOCK_HEX_COLORS[color]]);
}

export function createKeySprite(color: LockColor): Sprite {
    return createRampSprite(KEY, [LOCK_HEX_COLORS[color]]);
}
