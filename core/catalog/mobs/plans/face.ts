export const FACE_LEGEND = { W: '#FFFFFF', D: '#1E1830' };

/** For a head that is 8 pixels wide. */
export const LARGE_FACE = `
    ........
    ........
    .WD..DW.
    .DD..DD.
    ........
    ..D..D..
    ...DD...
`;

/** For a head that is 6 pixels wide. */
export const SMALL_FACE = `
    ......
    WD..DW
    DD..DD
    ......
    ..DD..
`;
