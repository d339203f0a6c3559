import { createCubeIcon } from '../itemIcon';
import { PALETTE } from './palette';

const CRATERS = `
    mmmllmmmmmmmllmm
    mddmmmmmlmmmmmmm
    dddlmmmmmmdddmmm
    mdllmmmmmddddlmm
    mmmmmddmmmddllmm
    lmmmmdlmmmmllmmm
    mmmmmmmmmmmmmmdd
    mmllmmmmlmmmmmdl
    mmmdddmmmmmllmmm
    mmddddlmmddmmmmm
    mmmddllmmdlmmmlm
    lmmmllmmmmmmmmmm
    mmmmmmmmmmmdddmm
    mddmmmlmmmmddlmm
    mdlmmmmddmmmllmm
    mmmmlmmdlmmmmmml
`;

const SOUL_FACES = `
    mmlmmmmdmmmmlmmm
    mllllmmmmmdmmmmd
    loololmmmmllllmm
    loololmdmloolool
    mllllmmmmloolool
    mloolmmmmmllllmm
    mloolmdmmmloolmd
    mmllmmmmmmloolmm
    dmmmmllllmmllmmm
    mmmmloloolmmmmdm
    mdmmloloolmdmmmm
    mmmmmllllmmmmllm
    llmmmloolmmmmmmm
    mmmdmloolmmddmmm
    mmmmmmllmmmmmmlm
    mddmmmmmmlmmmmmm
`;

const MAGMA_CRACKS = `
    mmmdMlmmmdMLMlmm
    mmddMmmmmddMlmmm
    dddMLMdmdddMmmmd
    MMMLHLMMddMLMddd
    llmMLMllMMLHLMMM
    lmmmMlmmmmMLMllm
    mmmdMmmmmmdMlmmm
    mmddMmmmmddMmmmd
    dddMLMddddMMmmdd
    MMMLMMMMdMLLMddM
    lmMMllmMMLHLMMMl
    mmdMlmmmmMLMllmm
    mmdMmmmmddMlmmmm
    mddMMmmdddMmmmmd
    ddMLLMdddMLMdddd
    MMMMLMMMMMLLMMMM
`;

const GLASSY_FACETS = `
    hlmmmddhllmmddmd
    lmmmddhllmmddmmd
    mmmddmllmmddhlmd
    mmddmmlmmddhllmm
    mddhlmmmddmllmmd
    ddhllmmddmmlmmdd
    dhllmmddhlmmmddm
    mllmmddhllmmddmm
    mlmmddhllmmmddhl
    mmmddmllmmmddhll
    mmddmmlmmmddmllm
    mddhlmmmmddmmlmm
    ddhllmmmddhlmmmd
    dmllmmmddhllmmdd
    mmlmmmddmllmmddm
    mmmmmddmmlmmddmm
`;

const WEEPING_FACETS = `
    hlmMmddhllmMddmd
    lmmMddhllmmMdmmd
    mmmLdmllmmdLhlmd
    mmdHmmlMmddLllmm
    mddhlmmMddmHlmmd
    ddhllmmLdmmlmmdd
    dhllmmdLhlmmmdMm
    mMlmmddHllmmddMm
    mMmmddhllmmmddLl
    mLmddMllmmmddhHl
    mHddmMlmmmMdmllm
    mddhlLmmmdMmmlmm
    ddhllLmmddLlmmmd
    dmllmHmddhLlmmdd
    mmlmmmddmlHmmddm
    mmmmmddmmlmmddmm
`;

const SCULK_VEINS = `
    mmdmmllmmdmmmmdm
    mLMdmmlmddmmlmmm
    dMDmmmllmmmMlldm
    mmllddmmmdmmmlmm
    mdmlmmmLMmddmlmm
    mmmllmLHLMmmllmM
    ddmmmlMLMDmmmmmm
    mmMmddmMDlmmddmm
    mmmmmmmmmllmmmmd
    mllmmdmmdmlmLMmm
    mmlldmmmddllMDmm
    dmmLMmmmmmmmmlmd
    mmmMDllmmMmdmllm
    mdmmmmlmmmmmmmmm
    mddmmmllddmmlMmd
    mmmmdmmmmdmmmmmm
`;

export const RARE_BLOCK_ICONS = {
    end_stone: createCubeIcon(CRATERS, ['#DEDFA0']),
    netherrack: createCubeIcon(CRATERS, ['#963A3A']),
    sponge: createCubeIcon(CRATERS, ['#E5CC3C']),
    soul_sand: createCubeIcon(SOUL_FACES, ['#6E5240']),
    magma: createCubeIcon(MAGMA_CRACKS, ['#6B2A22', '#FF7A1A']),
    obsidian: createCubeIcon(GLASSY_FACETS, [PALETTE.obsidian]),
    amethyst_block: createCubeIcon(GLASSY_FACETS, [PALETTE.amethyst]),
    crying_obsidian: createCubeIcon(WEEPING_FACETS, [PALETTE.obsidian, '#B53CFF']),
    sculk: createCubeIcon(SCULK_VEINS, ['#12414F', '#25D6DE']),
};
