import type { BodyPlan } from '../mobBase';
import { FACE_LEGEND, SMALL_FACE } from './face';

const PALETTE = { shell: '#E5484D', head: '#F58A6B', legs: '#5B4470' };

export const bugPlan: BodyPlan = {
    legend: FACE_LEGEND,
    parts: [
        {
            name: 'body',
            type: 'body',
            size: [8, 6, 11],
            origin: [-4, 3, -4],
            color: PALETTE.shell,
            bands: [{ from: 'bottom', thickness: 1, color: PALETTE.legs, isRagged: true }],
        },
        {
            name: 'head',
            type: 'head',
            parent: 'body',
            size: [6, 6, 4],
            origin: [-3, 3, -8],
            color: PALETTE.head,
            front: SMALL_FACE,
        },
        {
            name: 'antenna',
            type: 'other',
            parent: 'head',
            size: [1, 4, 1],
            origin: [-2.5, 8.5, -7.5],
            color: PALETTE.legs,
            rotation: [15, 0, -15],
            isPaired: true,
        },
        {
            name: 'front_leg',
            type: 'leg',
            parent: 'body',
            size: [6, 1, 1],
            origin: [-9.5, 3.5, -3],
            color: PALETTE.legs,
            rotation: [0, 0, -45],
            isPaired: true,
        },
        {
            name: 'middle_leg',
            type: 'leg',
            parent: 'body',
            size: [6, 1, 1],
            origin: [-9.5, 3.5, 1],
            color: PALETTE.legs,
            rotation: [0, 0, -45],
            isPaired: true,
        },
        {
            name: 'back_leg',
            type: 'leg',
            parent: 'body',
            size: [6, 1, 1],
            origin: [-9.5, 3.5, 5],
            color: PALETTE.legs,
            rotation: [0, 0, -45],
            isPaired: true,
        },
    ],
    settings: { locomotion: 'climb', soundSetId: 'spider' },
};
