import type { BodyPlan } from '../mobBase';
import { FACE_LEGEND, LARGE_FACE } from './face';

const PALETTE = { skin: '#3FBF8F', belly: '#C9F2C7', paws: '#23806B' };

export const bipedPlan: BodyPlan = {
    legend: FACE_LEGEND,
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 10, 5],
            origin: [-4, 8, -2.5],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 8],
            origin: [-4, 18, -4],
            color: PALETTE.skin,
            front: LARGE_FACE,
        },
        {
            name: 'arm',
            type: 'arm',
            parent: 'body',
            size: [3, 10, 3],
            origin: [-7, 8, -1.5],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.paws, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [3, 8, 4],
            origin: [-4, 0, -2],
            color: PALETTE.skin,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.paws, isRagged: true }],
            isPaired: true,
        },
    ],
    settings: { soundSetId: 'villager' },
};
