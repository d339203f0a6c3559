import { createCubeIcon } from '../itemIcon';
import { PALETTE } from './palette';

const BARK = `
    lmdmlmmdlmdmmlmd
    lmdmlmmdlmdmmlmd
    lmdmlmdmlmmdmlmd
    mmdmmmdmlmmdmmmd
    mdmlmmdmmmmdlmdm
    mdmlmmdlmdmdlmdm
    lmdlmdmlmdmmlmdm
    lmdmmdmlmdmlmmdm
    lmdmmdlddlmlmdml
    mmdlmdldolmlmdml
    mdmlmdmllmdmmdml
    mdmlmmdmmmdmmdmm
    lmdmlmdlmmdlmmdm
    lmdmlmdlmdmlmmdm
    lmdmlmdlmdmlmlmd
    mmdmmmmdmdmmmlmd
`;

const TREE_RINGS = `
    mmdmmlmmdmmlmmdm
    mLLLLLLLLLLLLLLm
    dLLMDDDDDDDDMLLd
    mLMDLLLLLLLLDMLm
    mLDLLMMMMMMLLDLm
    lLDLMMDDDDMMLDLl
    mLDLMDLLLLDMLDLm
    mLDLMDLDDLDMLDLm
    dLDLMDLDDLDMLDLd
    mLDLMDLLLLDMLDLm
    mLDLMMDDDDMMLDLm
    lLDLLMMMMMMLLDLl
    mLMDLLLLLLLLDMLm
    mLLMDDDDDDDDMLLm
    dLLLLLLLLLLLLLLd
    mmdmmlmmdmmlmmdm
`;

const LEAVES = `
    dhlodmdddhlodmdd
    hllmdolmhllmdolm
    llmmdlmmllmmdlmm
    dmmdodmddmmdodmd
    oddhlddooddhlddo
    mdhllmdlmdhllmdl
    mdllmmdmmdllmmdm
    dodmmdoddodmmdod
    dhlodmdddhlodmdd
    hllmdolmhllmdolm
    llmmdlmmllmmdlmm
    dmmdodmddmmdodmd
    oddhlddooddhlddo
    mdhllmdlmdhllmdl
    mdllmmdmmdllmmdm
    dodmmdoddodmmdod
`;

const CACTUS_SIDE = `
    dlmmdlmmdlmmdlmd
    dlmmd2mmdlmmdlmd
    d2mmdommdlmmd2md
    dommdlmmd2mmdomd
    dlmmdlmmdommdlmd
    dlmmdlmmdlmmdlmd
    dlmmd2mmdlmmdlmd
    dlmmdommdlmmd2md
    dlmmdlmmdlmmdlmd
    dlmmd2mmdlmmdlmd
    d2mmdommdlmmd2md
    dommdlmmd2mmdomd
    dlmmdlmmdommdlmd
    dlmmdlmmdlmmdlmd
    dlmmd2mmdlmmdlmd
    dlmmdommdlmmd2md
`;

const CACTUS_TOP = `
    dddddddddddddddd
    dllllllllllllmmd
    dl2mmmmdmmmmm2md
    dlmdmmmdmmmmdmmd
    dlmmdmmLLmmdmmmd
    dlmmmLLLLMMmmmmd
    dlmmmLLMMMMmmmmd
    dlddLLM22MMDddmd
    dlmmLMM22MDDmmmd
    dlmmmMMMMDDmmmmd
    dlmmmMMDDDDmmmmd
    dlmmdmmDDmmdmmmd
    dlmdmmmmdmmmdmmd
    dm2mmmmmdmmmm2md
    dmmmmmmmmmmmmmmd
    dddddddddddddddd
`;

const PUMPKIN_SIDE = `
    dmmddmmmddmmmddm
    dlmdmllmmdmlmmdm
    mlmdlhlmmdllmmdm
    llmdlhlmmdlmmmdl
    llmdllmmmdlmmmdl
    lmmdllmmmdlmmmdl
    lmmdlmmmmdlmmmdl
    lmmdlmmmmdlmmmdl
    lmmdlmmmmdlmmmdl
    lmmdlmmmmdlmmmdl
    lmmdlmmmmdlmmmdm
    mmmdlmmmmdmmmmdm
    mmmdmmmmmdmmmmdm
    mmddmmmmddmmmddm
    dmdddmmmdddmdddd
    dddddddddddddddd
`;

const PUMPKIN_TOP = `
    dmmmmmmddmmmmmmd
    mdllllmdmllllmdm
    mldlllmdmlllmdmm
    mlmdllmdmllmdmmm
    mlmmdlmdmlmdlmmm
    mlmmmdddddd22mmm
    mmmmmdLLMM2332mm
    ddddddLHMD2221dd
    dmmmmdMMMDd11mmd
    mllmmdMDDDdllmmm
    mlmmmddddddmmmmm
    mlmmdlmdmlmdmmmm
    mmmdllmdmlmmdmmm
    mmdllmmdmlmmmdmm
    mdmmmmmdmmmmmmdm
    dmmmmmmddmmmmmmd
`;

export const PLANT_BLOCK_ICONS = {
    oak_log: createCubeIcon(BARK, ['#77552F', PALETTE.oak], TREE_RINGS),
    oak_leaves: createCubeIcon(LEAVES, ['#429C36']),
    cactus: createCubeIcon(CACTUS_SIDE, ['#3E9E3F', '#F26BA6', '#F5EDB5'], CACTUS_TOP),
    pumpkin: createCubeIcon(PUMPKIN_SIDE, ['#F0841C', '#6B6B2A', PALETTE.leaf], PUMPKIN_TOP),
};
