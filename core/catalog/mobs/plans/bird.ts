import type { BodyPlan } from '../mobBase';
import { FACE_LEGEND, SMALL_FACE } from './face';

const PALETTE = { feathers: '#3F9BF0', tips: '#2A56B8', belly: '#DDF0FF', beak: '#FFB52E' };

export const birdPlan: BodyPlan = {
    legend: FACE_LEGEND,
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 6, 9],
            origin: [-3, 4, -4],
            color: PALETTE.feathers,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 5],
            origin: [-3, 8, -7],
            color: PALETTE.feathers,
            front: SMALL_FACE,
        },
        { name: 'beak', type: 'other', parent: 'head', size: [2, 2, 3], origin: [-1, 9, -10], color: PALETTE.beak },
        {
            name: 'wing',
            type: 'wing',
            parent: 'body',
            size: [10, 1, 6],
            origin: [-13, 8, -2],
            color: PALETTE.feathers,
            rotation: [0, 0, 30],
            bands: [{ from: 'right', thickness: 3, color: PALETTE.tips, isRagged: true }],
            isPaired: true,
        },
        {
            name: 'leg',
            type: 'leg',
            parent: 'body',
            size: [1, 4, 2],
            origin: [-2, 0, 0],
            color: PALETTE.beak,
            isPaired: true,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [4, 1, 6],
            origin: [-2, 8, 4.5],
            color: PALETTE.tips,
            rotation: [15, 0, 0],
        },
    ],
    settings: { canFly: true, soundSetId: 'parrot' },
};
