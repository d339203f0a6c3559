import { createCubeIcon } from '../itemIcon';
import { PALETTE } from './palette';

const SPECKLED = `
    mmllmmmmddmmmllm
    mmlmmMmmmdmmmmmm
    dmmmmDmmmmmLMmmd
    dmmmmmmllmmMDmmm
    mmddmmmlmmmmmmlm
    mmmdmmmmmmddmmll
    lmmmmLMmmmmdmmmm
    llmmmMDmmmmmmMmm
    mmmmmmmmllmmmmmd
    mddmmlmmmlmmmmdd
    mmdmmllmmmmMDmmm
    mmmmmmmmddmmmmlm
    mLMmmdmmmdmmmmll
    mMDmmddmmmmllmmm
    mmmmmmmmMmmmlmdd
    llmmlmmmmmdmmmmd
`;

const GRASS_SIDE = `
    MLMMMLMMMMLMMMLM
    MMMLMMMMLMMMMMMM
    MMMMMMDMMMMDMLMM
    DMMDMMDDMMMDMMMD
    dDMdDMddDMDdDMDd
    mdDmdDmmdDdmdDdm
    lmdmmdmmmdmmmdmm
    llmmmmmmmmmmmhmm
    mmmmmmmmllmmmmmd
    mddmmlmmmlmmmmdd
    mmdmmllmmmmhlmmm
    mmmmmmmmddmmmmlm
    mhlmmdmmmdmmmmll
    mldmmddmmmmllmmm
    mmmmmmmmhmmmlmdd
    llmmlmmmmmdmmmmd
`;

const GRASS_TOP = `
    MMLMMMMMMMLMMMMM
    MLLMMDMMMLLMMDMM
    MMMMMDDMMMMMMDDM
    DMMMMMMMDMMMMMMM
    DMMLMMMLDMMLMMML
    MMMLLMMMMMMLLMMM
    MDMMMMLMMDMMMMLM
    MMMMDMMMMMMMDMMM
    MMLMMMMMMMLMMMMM
    MLLMMDMMMLLMMDMM
    MMMMMDDMMMMMMDDM
    DMMMMMMMDMMMMMMM
    DMMLMMMLDMMLMMML
    MMMLLMMMMMMLLMMM
    MDMMMMLMMDMMMMLM
    MMMMDMMMMMMMDMMM
`;

const STONE = `
    mmmmmlllmmmmmmmm
    mlllmmmmmmddddmm
    mmmmmmddmmmmmmml
    mddmmmmmmlllmmmm
    mmmmlllmmmmmmddm
    mmmmmmmmdddmmmmm
    llmmdddmmmmmmlll
    mmmmmmmmmllmmmmm
    mmlllmmmmmmmddmm
    dmmmmmmddmmmmmmd
    mmmddmmmmmllllmm
    mmmmmmllmmmmmmmm
    mllmmmmmmmdddmmm
    mmmmddddmmmmmmll
    ddmmmmmmmlllmmmm
    mmmmllmmmmmmmddm
`;

const LAYERED_ROCK = `
    lllmmmdllllmmmdd
    mmmmmddmmmmmmddl
    dddoodddmmdddood
    mllllmmddollllmm
    mmmmmmmmdmmmmmmd
    ddmmddooddddmmdd
    lldddlllllmmddll
    mmmdmmmmmmmmdmmm
    dooddddmmdddoodd
    llllmmdddllllmmd
    mmmmmmmdmmmmmmmd
    mdddoodddddmmddd
    dllllllmmdoddlll
    dmmmmmmmmdllmmmm
    oddmmddddmmmmddo
    ddddddoodddddddd
`;

const COBBLES = `
    dhllmdddhllmmddd
    hllmmmdhllmmmmdl
    lmmmmmdlmmmmmddl
    mmmmddddmmmdddom
    dddddhlldddhlldd
    lmdohllmmdhllmmd
    mmmdlmmmmdlmmmmd
    mmmdmmmmddmmmmdd
    mmdddmmdddodmddl
    dddhlddohllmdddd
    dhllmmdhllmmmdhl
    dlmmmmdlmmmmmdlm
    dmmmmddmmmmmddmm
    ddmmddlddmmdddod
    lddddllmdddhlmdl
    mmdodmmmdodlmmdm
`;

const PEBBLES = `
    lhmdLMmdlhmdLMmd
    lmdmMDlmlmdmMDlm
    ddLMdmmdddLMdmmd
    mdMDhldmmdMDhldm
    hldmlmdLhldmlmdL
    lmdddmdMlmdddmdM
    dmLMmhlddmLMmhld
    mdMDdlmdmdMDdlmd
    lhmdLMmdlhmdLMmd
    lmdmMDlmlmdmMDlm
    ddLMdmmdddLMdmmd
    mdMDhldmmdMDhldm
    hldmlmdLhldmlmdL
    lmdddmdMlmdddmdM
    dmLMmhlddmLMmhld
    mdMDdlmdmdMDdlmd
`;

const ICE = `
    hhhhhhhhhhhhhhhl
    hmmmmlhmmmmmmmmd
    hmmmlhmmlmmmmmmd
    hmmlhmmlmmmmmmmd
    hmlhmmlmmmmmmmmd
    hlhmmlmmmmmmmmmd
    hhmmlmmmmmmmmlmd
    hmmmmmmmmmmmlhmd
    hmmmmmmmmmmlhmmd
    hmmmmmmmmmlhmmmd
    hmmmmmmmmlhmmmmd
    hmmmlmmmlhmmmlmd
    hmmlmmmmmmmmlmmd
    hmmmmmmmmmmlmmmd
    hmmmmmmmmmmmmmmd
    lddddddddddddddd
`;

const SNOW_SIDE = `
    wwwwwwwwwwwwwwww
    wwwwwwwwwwwwwwww
    wwwwwwwwwwwwwwww
    wwwwwMwwwwwwwMww
    MwwwMmMMwwwwMmMM
    mMMMmmmmMwwMmmmm
    mmmmmmmmmMMmmmwm
    mmwmmmmmmmmmmmmm
    mwwwmmmmmmmmmmmm
    mmwmmmmMMmmwmmmm
    mmmmmmmmmmwwwmmm
    mmmmmmmmmmmwmmmm
    mMMmmmwmmmmmmmMM
    mmmmmmmmmmmmmmmm
    mmmmMMMmmmMMmmmm
    MMMMMMMMMMMMMMMM
`;

const SNOW_TOP = `
    wwwwwwwwwwwwwwww
    wwmmwwwwwwmmwwww
    wwwwwwwwwwwwwwww
    wwwwwwmwwwwwwwmw
    wwwwwwwwwwwwwwww
    wmwwwwwwwmwwwwww
    wwwwmmwwwwwwmmww
    wwwwwwwwwwwwwwww
    wwwwwwwwwwwwwwww
    wwmmwwwwwwmmwwww
    wwwwwwwwwwwwwwww
    wwwwwwmwwwwwwwmw
    wwwwwwwwwwwwwwww
    wmwwwwwwwmwwwwww
    wwwwmmwwwwwwmmww
    wwwwwwwwwwwwwwww
`;

export const TERRAIN_BLOCK_ICONS = {
    dirt: createCubeIcon(SPECKLED, [PALETTE.dirt, '#A88B70']),
    sand: createCubeIcon(SPECKLED, ['#E8D49A', '#D6B672']),
    grass_block: createCubeIcon(GRASS_SIDE, [PALETTE.dirt, '#63B843'], GRASS_TOP),
    stone: createCubeIcon(STONE, [PALETTE.stone]),
    deepslate: createCubeIcon(LAYERED_ROCK, ['#5A5C69']),
    cobblestone: createCubeIcon(COBBLES, [PALETTE.stone]),
    glowstone: createCubeIcon(COBBLES, ['#F2B53F']),
    gravel: createCubeIcon(PEBBLES, ['#8F8C90', '#A08A78']),
    ice: createCubeIcon(ICE, ['#8CC4F7']),
    snow: createCubeIcon(SNOW_SIDE, ['#EDF4FC', '#C9DDF2'], SNOW_TOP),
};
