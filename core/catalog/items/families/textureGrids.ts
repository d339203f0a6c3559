export const SMOOTH = `
    llllllllllllllll
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmllmmmd
    lmmllmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmlllmmmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    lmmmddmmmmmmmmmd
    lmmmmmmmmmmddmmd
    lmmmmmmmmmmmmmmd
    lmmmmmmmmmmmmmmd
    dddddddddddddddd
`;

export const CHISELED = `
    hlllllllllllllll
    lmmmmmmmmmmmmmmd
    lmddddddddddddmd
    lmdmmmmmmmmmmlmd
    lmdmhlllllllmlmd
    lmdmlmmmmmmdmlmd
    lmdmlmddddmdmlmd
    lmdmlmdhhlmdmlmd
    lmdmlmdhllmdmlmd
    lmdmlmllllmdmlmd
    lmdmlmmmmmmdmlmd
    lmdmldddddddmlmd
    lmdmmmmmmmmmmlmd
    lmllllllllllllmd
    lmmmmmmmmmmmmmmd
    dddddddddddddddd
`;

export const GLAZED = `
    hmmddmmhhmmddmmh
    mmdmmdmmmmdmmdmm
    mdmllmdmmdmllmdm
    dmlwwlmddmlwwlmd
    dmlwwlmddmlwwlmd
    mdmllmdmmdmllmdm
    mmdmmdmmmmdmmdmm
    hmmddmmhhmmddmmh
    hmmddmmhhmmddmmh
    mmdmmdmmmmdmmdmm
    mdmllmdmmdmllmdm
    dmlwwlmddmlwwlmd
    dmlwwlmddmlwwlmd
    mdmllmdmmdmllmdm
    mmdmmdmmmmdmmdmm
    hmmddmmhhmmddmmh
`;

export const ORE = `
    MMLLMMMMMMDDMMMM
    MMMMMMMhlMMMMLLM
    MhlMMMlmmdMMMMMM
    MlmdMMMddDMMhlMM
    MMdDMMMMMMMlmmdM
    MMMMMLLMMMMMddDM
    DDMMMMMMMMMMMMMM
    MMMMhllMMMDDMMMM
    MMMlmmmdMMMMMMLL
    MMMMmddDMMhlMMMM
    LLMMMDDMMlmmdMMM
    MMMMMMMMMMddDMMM
    MMhlMMMMMMMMMMDD
    MlmmdMMLLMMMhlMM
    MMddDMMMMMMMmdMM
    MMMMMMDDMMMMMMMM
`;

export const BOOKS = `
    MMMMMMMMMMMMMMMM
    MkkkkkkkkkkkkkkD
    Mlmk32kkklm32kkD
    Mlm332lmklm32lmD
    Mhh244lm3hh44lmD
    Mlm232hh2lm32hhD
    Mlm232lm2lm32lmD
    DDDDDDDDDDDDDDDD
    MMMMMMMMMMMMMMMM
    MkkkkkkkkkkkkkkD
    Mlmk32kkklm32kkD
    Mlm332lmklm32lmD
    Mhh244lm3hh44lmD
    Mlm232hh2lm32hhD
    Mlm232lm2lm32lmD
    DDDDDDDDDDDDDDDD
`;

export const MACHINE = `
    hlllllllllllllll
    lmmmmmmmmmmmmmmd
    lmhmmmmmmmmmmhmd
    lmmmmmmmmmmmmmmd
    lmmmddddddddmmmd
    lmmmdkkkkkklmmmd
    lmmmdkLLMMklmmmd
    lmmmdkLHMMklmmmd
    lmmmdkMMMDklmmmd
    lmmmdkMMDDklmmmd
    lmmmdkkkkkklmmmd
    lmmmllllllllmmmd
    lmmmmmmmmmmmmmmd
    lmhmmmmmmmmmmhmd
    lmmmmmmmmmmmmmmd
    dddddddddddddddd
`;

export const SHELF_TOP = `
    LLLLLLLLLLLLLLLL
    MMMMMMMMMMMMMMMM
    MMMMMMMMMMMMMMMM
    DDDDDDDDDDDDDDDD
    LLLLLLLLLLLLLLLL
    MMMMMMMMMMMMMMMM
    MMMMMMMMMMMMMMMM
    DDDDDDDDDDDDDDDD
    LLLLLLLLLLLLLLLL
    MMMMMMMMMMMMMMMM
    MMMMMMMMMMMMMMMM
    DDDDDDDDDDDDDDDD
    LLLLLLLLLLLLLLLL
    MMMMMMMMMMMMMMMM
    MMMMMMMMMMMMMMMM
    DDDDDDDDDDDDDDDD
`;
