import { createQuadrupedLegs } from '../bodyPlans';
import type { BodyPlan } from '../mobBase';
import { FACE_LEGEND, LARGE_FACE } from './face';

const PALETTE = { fur: '#F0953A', belly: '#FFE3B3', paws: '#A8542A' };

export const quadrupedPlan: BodyPlan = {
    legend: FACE_LEGEND,
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 7, 14],
            origin: [-4, 6, -7],
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [8, 8, 6],
            origin: [-4, 10, -12],
            color: PALETTE.fur,
            front: LARGE_FACE,
        },
        ...createQuadrupedLegs({
            size: [3, 6, 3],
            x: -4,
            frontZ: -7,
            backZ: 4,
            color: PALETTE.fur,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.paws, isRagged: true }],
        }),
        {
            name: 'tail',
            type: 'tail',
            parent: 'body',
            size: [2, 2, 7],
            origin: [-1, 10, 6.5],
            color: PALETTE.fur,
            rotation: [30, 0, 0],
            bands: [{ from: 'back', thickness: 2, color: PALETTE.belly, isRagged: true }],
        },
    ],
    settings: { soundSetId: 'wolf' },
};
