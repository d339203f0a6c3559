import type { BodyPlan } from '../mobBase';
import { FACE_LEGEND, SMALL_FACE } from './face';

const PALETTE = { scales: '#8CCB3A', belly: '#F5EFA6' };

export const serpentPlan: BodyPlan = {
    legend: FACE_LEGEND,
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [4, 4, 8],
            origin: [-2, 0, -8],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 6],
            origin: [-3, 2, -13],
            color: PALETTE.scales,
            front: SMALL_FACE,
        },
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [4, 4, 7],
            origin: [-2, 0, -1],
            color: PALETTE.scales,
            rotation: [0, -30, 0],
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'tail_middle',
            type: 'tail',
            parent: 'tail',
            size: [3, 3, 7],
            origin: [-1.5, 0, 5],
            color: PALETTE.scales,
            rotation: [0, 45, 0],
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'tail_tip',
            type: 'tail',
            parent: 'tail_middle',
            size: [2, 2, 7],
            origin: [-1, 0, 11],
            color: PALETTE.scales,
            rotation: [0, -45, 0],
            bands: [{ from: 'back', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
    ],
    settings: { soundSetId: 'snake' },
};
