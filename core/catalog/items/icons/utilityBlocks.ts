import { createCubeIcon } from '../itemIcon';
import { PALETTE } from './palette';

const DYNAMITE_SIDE = `
    lmmdlmmdlmmdlmmd
    hlmdhlmdhlmdhlmd
    lmmdlmmdlmmdlmmd
    lmmdlmmdlmmdlmmd
    LLLLLLLLLLLLLLLL
    LLkkkLkLLkLkkkLL
    LLLkLLkkLkLLkLLL
    LLLkLLkLkkLLkLLL
    MMMkMMkMMkMMkMMM
    MMMkMMkMMkMMkMMM
    MMMMMMMMMMMMMMMM
    dddodddodddodddo
    lmmdlmmdlmmdlmmd
    lmmdlmmdlmmdlmmd
    lmmdlmmdlmmdlmmd
    mmddmmddmmddmmdd
`;

const DYNAMITE_TOP = `
    dllddllddllddlld
    lMkmlMkmlMkmlMkm
    lkkmlkkmlkkmlkkm
    dmmddmmddmmddmmd
    dllddllddllddlld
    lMkmlMkmlMkmlMkm
    lkkmlkkmlkkmlkkm
    dmmddmmddmmddmmd
    dllddllddllddlld
    lMkmlMkmlMkmlMkm
    lkkmlkkmlkkmlkkm
    dmmddmmddmmddmmd
    dllddllddllddlld
    lMkmlMkmlMkmlMkm
    lkkmlkkmlkkmlkkm
    dmmddmmddmmddmmd
`;

const WORKBENCH_SIDE = `
    llllllllllllllll
    mmmmmmmmmmmmmmmm
    DDDDDDDDDDDDDDDD
    MDddddddddddddMD
    MDmmmmmmmmMMMmMD
    MD33322mmmMmMmMD
    MD22211mmmMMMmMD
    MDddMddddd332dMD
    MDmmMmmmmm332mMD
    MDmmMmmmmmm32mMD
    MDmmMmmmmm332mMD
    MDddDdddddd32dMD
    MDmmmmmmmmmm2mMD
    MDllllllllllllMD
    MDmmmmmmmmmmmmMD
    MDddddddddddddMD
`;

const WORKBENCH_TOP = `
    MMMMMMMMMMMMMMMM
    MhlllDhlllDhlllM
    MlmmmDlmmmDlmmmM
    MlmmmDlmmmDlmmmM
    MlmmmDlmmmDlmmmM
    MDDDDDDDDDDDDDDM
    MhlllDhlllDhlllM
    MlmmmDlmmmDlmmmM
    MlmmmDlmmmDlmmmM
    MlmmmDlmmmDlmmmM
    MDDDDDDDDDDDDDDM
    MhlllDhlllDhlllM
    MlmmmDlmmmDlmmmM
    MlmmmDlmmmDlmmmM
    MlmmmDlmmmDlmmmM
    MMMMMMMMMMMMMMMM
`;

const FURNACE_SIDE = `
    llllldllllldllll
    lmmmmdlmmmmdlmmd
    dddddddddddddddd
    lmmkkmkkkkmkkmmd
    lmmkkmkkkkmkkmmd
    lmmllllllllllmmd
    dddddddddddddddd
    lmmmlkkkkkklmmmd
    lmmlkkkMkkkklmmd
    lmlkkkMMkkMkklmd
    dddkMkM2MkMMkddd
    lmlkMM232M2Mklmd
    lmlMM234323MMlmd
    lmlM23444432Mlmd
    lmmllllllllllmmd
    dddddddddddddddd
`;

const BEVELED_TOP = `
    hllllllllllllllm
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    lmmddddddddddmmd
    lmmdmmmmmmmmlmmd
    lmmdmllmmmmmlmmd
    lmmdmmmmmddmlmmd
    lmmdmmmmmmmmlmmd
    lmmdmmddmmmmlmmd
    lmmdmmmmmllmlmmd
    lmmdmmmmmmmmlmmd
    lmmdmmmmmmmmlmmd
    lmmdlllllllllmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    mddddddddddddddd
`;

const CORE_SIDE = `
    hhhhhhhhhhhhhhhl
    hllmmmmmmmmmmlld
    hldmmmmmmmmmmldd
    hmmmddddddddmmmd
    hmmdoooooooolmmd
    hmmdoLLLLMMolmmd
    hmmdoLooooDolmmd
    hmmdoLoHLoDolmmd
    hmmdoLoLMoDolmmd
    hmmdoMooooDolmmd
    hmmdoMDDDDDolmmd
    hmmdoooooooolmmd
    hmmmllllllllmmmd
    hllmmmmmmmmmmlld
    hldmmmmmmmmmmldd
    lddddddddddddddd
`;

const CHEST_SIDE = `
    MMMMMMMMMMMMMMMM
    MllllllllllllllD
    MmmmddmmmmmmmmmD
    MmmmmmmmmmmddmmD
    Mddddd0000dddddD
    MDDDDD0430DDDDDD
    OOOOOO0320OOOOOO
    Mlllll0210lllllD
    Mmmmmm0000mmmmmD
    MmmddmmmmmmmmmmD
    MddddddddddddddD
    MllllllllllllllD
    MmmmmmmmmmddmmmD
    MmmmmddmmmmmmmmD
    MddddddddddddddD
    DDDDDDDDDDDDDDDD
`;

const CHEST_TOP = `
    MMMMMMMMMMMMMMMM
    MllllllllllllllD
    MmmmddmmmmmmmmmD
    MmmmmmmmmmmmmmmD
    MmmmmmmmmmmddmmD
    MddddddddddddddD
    MllllllllllllllD
    MmmmmmmmddmmmmmD
    MmmddmmmmmmmmmmD
    MddddddddddddddD
    MllllllllllllllD
    MmmmmmmmmmddmmmD
    MmmmmmmmmmmmmmmD
    MmmmmddmmmmmmmmD
    MddddddddddddddD
    DDDDDDDDDDDDDDDD
`;

const BEACON_SIDE = `
    HHHHHHHhhHHHHHHL
    HOOOOOlwwlOOOOOM
    HOLOOOlwwlOOOOOM
    HLOOOOlwwlOOOOOM
    HOOOmllhhllmOOOM
    HOOmlhhwwhhlmOOM
    HOOmlhwwwwhlmOOM
    HOOmlhwwwwhlmOOM
    HOOmlhhwwhhlmOOM
    HOOmllhhhhllmOOM
    HOOdmllllllmdOOM
    HOOOdmmmmmmdOOOM
    H33333333333333M
    H22122322122322M
    H12211221122112M
    LMMMMMMMMMMMMMMM
`;

const BEACON_TOP = `
    HHHHHHHHHHHHHHHL
    HOOOOOOOOOOOOOOM
    HOLOOOOOOOOOOOOM
    HOOOdmmmmmmdOOOM
    HOOdmllllllmdOOM
    HOOmllhhhhllmOOM
    HOOmlhwwwwhlmOOM
    HOOmlhwwwwhlmOOM
    HOOmlhwwwwhlmOOM
    HOOmlhwwwwhlmOOM
    HOOmllhhhhllmOOM
    HOOdmllllllmdOOM
    HOOOdmmmmmmdOOOM
    HOOOOOOOOOOOOOOM
    HOOOOOOOOOOOOOOM
    LMMMMMMMMMMMMMMM
`;

export const UTILITY_BLOCK_ICONS = {
    tnt: createCubeIcon(DYNAMITE_SIDE, [PALETTE.red, PALETTE.paper], DYNAMITE_TOP),
    crafting_table: createCubeIcon(WORKBENCH_SIDE, [PALETTE.oak, '#6E4222', PALETTE.iron], WORKBENCH_TOP),
    furnace: createCubeIcon(FURNACE_SIDE, [PALETTE.stone, PALETTE.flame, PALETTE.gold], BEVELED_TOP),
    heavy_core: createCubeIcon(CORE_SIDE, ['#575E70', '#98A2B8'], BEVELED_TOP),
    chest: createCubeIcon(CHEST_SIDE, ['#C2842F', '#6E4222', PALETTE.iron], CHEST_TOP),
    beacon: createCubeIcon(BEACON_SIDE, [PALETTE.diamond, PALETTE.glass, PALETTE.obsidian], BEACON_TOP),
};
