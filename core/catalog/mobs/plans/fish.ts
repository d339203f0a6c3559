import type { BodyPlan } from '../mobBase';
import { FACE_LEGEND, SMALL_FACE } from './face';

const PALETTE = { scales: '#2EC4D6', belly: '#DDF8F5', fins: '#FF8A4C' };

export const fishPlan: BodyPlan = {
    legend: FACE_LEGEND,
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [6, 8, 9],
            origin: [-3, 0, -4],
            color: PALETTE.scales,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 4],
            origin: [-3, 1, -7.5],
            color: PALETTE.scales,
            front: SMALL_FACE,
        },
        {
            name: 'dorsal_fin',
            type: 'other',
            parent: 'body',
            size: [1, 3, 5],
            origin: [-0.5, 7.5, -2],
            color: PALETTE.fins,
            rotation: [15, 0, 0],
        },
        {
            name: 'fin',
            type: 'wing',
            parent: 'body',
            size: [4, 1, 3],
            origin: [-7, 3, -3],
            color: PALETTE.fins,
            rotation: [0, 0, -30],
            isPaired: true,
        },
        { name: 'tail', type: 'tail', parent: 'body', size: [3, 4, 4], origin: [-1.5, 2, 4.5], color: PALETTE.scales },
        { name: 'tail_fin', type: 'tail', parent: 'tail', size: [1, 9, 4], origin: [-0.5, 0, 8], color: PALETTE.fins },
    ],
    settings: { locomotion: 'swim', soundSetId: 'cod' },
};
