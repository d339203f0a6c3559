import { createCubeIcon } from '../itemIcon';
import { PALETTE } from './palette';

const PLANKS = `
    llllllllllllllll
    mmmddddmmmmmmmmm
    mmmmmmmmmmlllmmm
    dddddddddddddddd
    llllllllllldllll
    mlllmmmmmmmdmmmm
    mmmmmmmmmmmdmmmm
    dddddddddddddddd
    llllllllllllllll
    mmmmmmmmmddddmmm
    mmllllmmmmmmmmmm
    dddddddddddddddd
    llllllllllllllll
    mmmmmmmmmmmlllmm
    mdddmmmmmmmmmmmm
    dddddddddddddddd
`;

const LARGE_BRICKS = `
    hllllllDhllllllD
    lmmmmmdDlmmlmmdD
    lmmdmmdDlmmmmmdD
    mddddddDmddddddD
    DDDDDDDDDDDDDDDD
    lllDhllllllDhlll
    mmdDlmmmmmdDlmmm
    mmdDlmlmmmdDlmdm
    mmdDlmmmmmdDlmmm
    dddDmddddddDmddd
    DDDDDDDDDDDDDDDD
    hllllllDhllllllD
    lmmmmmdDlmmmmmdD
    lmlmmmdDlmmdmmdD
    mddddddDmddddddD
    DDDDDDDDDDDDDDDD
`;

const SMALL_BRICKS = `
    llllllmMllllllmM
    lmmmmmdMlmmmmmdM
    mmmddddMmmmddddM
    MMMMMMMMMMMMMMMM
    llmMllllllmMllll
    mmdMlmmmmmdMlmmm
    dddMmmmddddMmmmd
    MMMMMMMMMMMMMMMM
    llllllmMllllllmM
    lmmmmmdMlmmmmmdM
    mmmddddMmmmddddM
    MMMMMMMMMMMMMMMM
    llmMllllllmMllll
    mmdMlmmmmmdMlmmm
    dddMmmmddddMmmmd
    MMMMMMMMMMMMMMMM
`;

const WOOL_CURLS = `
    mllmmMmmmllmmMmm
    lmmlmmmmlmmlmmmm
    lmMmmllmlmMmmllm
    mMMmlmmlmMMmlmml
    mmmmlmMmmmmmlmMm
    llmmmMMmllmmmMMm
    mmlMmmmlmmlMmmml
    mMMmmmmlmMMmmmml
    mllmmMmmmllmmMmm
    lmmlmmmmlmmlmmmm
    lmMmmllmlmMmmllm
    mMMmlmmlmMMmlmml
    mmmmlmMmmmmmlmMm
    llmmmMMmllmmmMMm
    mmlMmmmlmmlMmmml
    mMMmmmmlmMMmmmml
`;

const GLASS_PANE = `
    hhhhhhhhhhhhhhhl
    h..............m
    h....w.........m
    h...w..l.......m
    h..w..l........m
    h.w..l.........m
    h...l..........m
    h..............m
    h..............m
    h..............m
    h..............m
    h...........l..m
    h..........l...m
    h.........l....m
    h..............m
    lmmmmmmmmmmmmmmm
`;

const SLIME_CORE = `
    hhllllllllllllll
    hllllllllllllllm
    llwwlllllllllllm
    llwmmmmmmmmmmllm
    lllmmmmmmmmmdllm
    lllmmhhmmmmmdllm
    lllmmhmmmmmmdllm
    lllmmmmmmmmmdllm
    lllmmmmmmddmdllm
    lllmmmmmmddmdllm
    lllmmdmmmmmmdllm
    lllmmmmmmmmmdllm
    lllmdddddddddlhm
    lllllllllllllhhm
    lllllllllllllllm
    lmmmmmmmmmmmmmmm
`;

const RIVETED_PLATE = `
    hhhhhhhhhhhhhhhl
    hllllllllllllmmd
    hlhmmmmlhmmmhmmd
    hlmdmmlhmmlmmdmd
    hlmmmlhmmlmmmmmd
    hlmmlhmmlmmmmmmd
    hlmlhmmlmmmmmmmd
    hllhmmlmmmmmmmmd
    hlhmmlmmmmmmmmmd
    hlmmlmmmmmmmlmmd
    hlmmmmmmmmmlmmmd
    hlmmmmmmmmlmmmmd
    hlhmmmmmmmmmhmmd
    hmmdmmmmmmmmmdmd
    hmmmmmmmmmmmmmmd
    lddddddddddddddd
`;

const GEM_PANEL = `
    hhhhhhhhhhhhhhhl
    hllmmmmmmmmmmlmd
    hlmmmmmhlmmmmmmd
    hmmmmmhhllmmmmmd
    hmmmmhwhlllmmmmd
    hmmmhwhhllllmmmd
    hmmhhhhllmlllmmd
    hmhhhhllmmmlllmd
    hmllllmmmmddddmd
    hmmllllmmddddmmd
    hmmmllllddddmmmd
    hmmmmllldddmmmmd
    hmmmmmllddmmmmmd
    hlmmmmmldmmmmmdd
    hmmmmmmmmmmmmddd
    lddddddddddddddd
`;

const COAL_CHUNKS = `
    hlmmdlmdhlmmdlmd
    lmmddmddlmmddmdd
    mmddoddommddoddo
    ddohlmddddohlmdd
    mdhlmmmdmdhlmmmd
    ddlmmmddddlmmmdd
    lmdmmddolmdmmddo
    mddoddodmddoddod
    hlmmdlmdhlmmdlmd
    lmmddmddlmmddmdd
    mmddoddommddoddo
    ddohlmddddohlmdd
    mdhlmmmdmdhlmmmd
    ddlmmmddddlmmmdd
    lmdmmddolmdmmddo
    mddoddodmddoddod
`;

const DEBRIS_SIDE = `
    llhhllmmllhhllmm
    mmmmmmdmmmmmmmdd
    ddoddddddooddddd
    mLLMMmdlllmmLMMm
    mMMmmmdmmmmmMMmd
    dddddoodddddddod
    lllmmddLLMMmdlll
    mmmmmmdMMmmmdmmm
    doodddddddoodddd
    mllLLMMmdllllmmd
    mmmMMmmmdmmmmmmd
    ddddddooddddoodd
    LMMmdllllmmdlLLM
    MmmmdmmmmmmdmMMm
    ddooddddooddddod
    mmmmllmmmmmllmmm
`;

const DEBRIS_TOP = `
    dddddddddddddddd
    dllllllllllllmmd
    dlmmmmmmmmmmmmmd
    dlmooooooooooomd
    dlmoLLLLLLLMMomd
    dlmoLmmmmmmmMomd
    dlmoLmooooomMomd
    dlmoLmoLLMomMomd
    dlmoLmoLmmomMomd
    dlmoMmoMooomMomd
    dlmoMmoMmmmmMomd
    dlmoMmoMMMMMDomd
    dlmoMmoooooooomd
    dmmoMmmmmmmmmmmd
    dmmoMMMMMMMDDDDd
    dddddddddddddddd
`;

export const BUILDING_BLOCK_ICONS = {
    oak_planks: createCubeIcon(PLANKS, [PALETTE.oak]),
    spruce_planks: createCubeIcon(PLANKS, ['#7D5632']),
    birch_planks: createCubeIcon(PLANKS, ['#DECB92']),
    cherry_planks: createCubeIcon(PLANKS, ['#E8ABA8']),
    stone_bricks: createCubeIcon(LARGE_BRICKS, [PALETTE.stone, '#5F616B']),
    brick_block: createCubeIcon(SMALL_BRICKS, [PALETTE.brick, '#D6C6B6']),
    white_wool: createCubeIcon(WOOL_CURLS, ['#EFEDE8', '#D2CFCA']),
    glass: createCubeIcon(GLASS_PANE, [PALETTE.glass]),
    slime: createCubeIcon(SLIME_CORE, [PALETTE.slime]),
    iron_block: createCubeIcon(RIVETED_PLATE, [PALETTE.iron]),
    gold_block: createCubeIcon(RIVETED_PLATE, [PALETTE.gold]),
    netherite_block: createCubeIcon(RIVETED_PLATE, [PALETTE.netherite]),
    diamond_block: createCubeIcon(GEM_PANEL, [PALETTE.diamond]),
    emerald_block: createCubeIcon(GEM_PANEL, [PALETTE.emerald]),
    redstone_block: createCubeIcon(GEM_PANEL, ['#D6241E']),
    lapis_block: createCubeIcon(GEM_PANEL, [PALETTE.lapis]),
    coal_block: createCubeIcon(COAL_CHUNKS, ['#3E404B']),
    ancient_debris: createCubeIcon(DEBRIS_SIDE, ['#74503F', '#A5826E'], DEBRIS_TOP),
};
