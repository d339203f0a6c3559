import type { BodyPlan } from '../mobBase';

export const singleBoxPlan: BodyPlan = {
    legend: {},
    parts: [{ name: 'body', type: 'body', size: [8, 8, 8], origin: [-4, 0, -4], color: '#8B5CE0' }],
    settings: { soundSetId: 'slime' },
};
