import { createHumanoidParts } from '../mobs/bodyPlans';
import type { ModelArt } from '../mobs/mobBase';

const PALETTE = {
    skin: '#E0A878',
    hair: '#5A3722',
    shirt: '#E9E4D8',
    trousers: '#565B73',
    shoes: '#3A3340',
    mouth: '#A8574A',
    dark: '#1E1A26',
    white: '#FFFFFF',
};

const FACE = `
    hhhhhhhh
    hhhhh.hh
    h.......
    ........
    .WD..DW.
    .WD..DW.
    ...MM...
`;

/** The figure that wears armour in previews. */
export const PLAYER_FIGURE: ModelArt = {
    legend: { h: PALETTE.hair, M: PALETTE.mouth, D: PALETTE.dark, W: PALETTE.white },
    parts: createHumanoidParts({
        head: {
            color: PALETTE.skin,
            bands: [
                { from: 'top', thickness: 2, color: PALETTE.hair },
                { from: 'back', thickness: 2, color: PALETTE.hair, isRagged: true },
            ],
            front: FACE,
        },
        body: { color: PALETTE.shirt, bands: [{ from: 'bottom', thickness: 1, color: PALETTE.trousers }] },
        arm: { color: PALETTE.skin, bands: [{ from: 'top', thickness: 6, color: PALETTE.shirt }] },
        leg: { color: PALETTE.trousers, bands: [{ from: 'bottom', thickness: 2, color: PALETTE.shoes }] },
    }),
};
