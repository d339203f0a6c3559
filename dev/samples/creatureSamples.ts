import type { ModBundle } from '@/core/backup/backupFormat';
import { applyBodyEdit, type BodyEdit, type BuilderState } from '@/core/mod/creature/applyBodyEdit';
import type { Body } from '@/core/mod/creature/body';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import { createMob } from '@/core/mod/mob/mobEdits';

import { createSampleMod } from './sampleMod';

const COPY: BodyEdit = { type: 'copy' };
const MIRROR: BodyEdit = { type: 'togglePair' };
const ADD_SPIKE: BodyEdit = { type: 'add', partType: 'other' };
const ADD_SPIKE_PAIR: BodyEdit[] = [
    ADD_SPIKE,
    { type: 'resize', size: [1, 2, 1] },
    MIRROR,
    { type: 'rotate', rotation: [-15, 0, -30] },
];
const ADD_TAIL_SEGMENT: BodyEdit[] = [
    { type: 'add', partType: 'tail' },
    { type: 'rotate', rotation: [30, 0, 0] },
];

/** Takes the dragon from 16 boxes to 64. Each entry selects a part and lists the edits that follow. */
const HYDRA_EDITS: [partId: string, edits: BodyEdit[]][] = [
    ['snout', ADD_SPIKE_PAIR],
    ['head', [...ADD_SPIKE_PAIR, COPY]],
    ['head', [COPY, MIRROR]],
    ['wing_right', [COPY, { type: 'move', offset: [0, 0, 5] }, { type: 'rotate', rotation: [15, 30, 15] }]],
    ['front_leg_right', [COPY]],
    ['tail', ADD_SPIKE_PAIR],
    ['tail_tip', ADD_SPIKE_PAIR],
    ['tail', [...ADD_TAIL_SEGMENT, ...ADD_SPIKE_PAIR]],
    ['tail', [...ADD_TAIL_SEGMENT, ...ADD_SPIKE_PAIR]],
    ['tail', [...ADD_TAIL_SEGMENT, ...ADD_SPIKE_PAIR]],
    ['tail', [...ADD_TAIL_SEGMENT, ...ADD_SPIKE_PAIR]],
];

export function createCreatureSample(): ModBundle {
    return createSampleMod('Hydra', (mod, context) => {
        const dragon = createMob('dragon', context);
        const { model, skin } = HYDRA_EDITS.reduce((body, [partId, edits]) => applyBodyEdits(body, partId, edits), {
            model: dragon.model,
            skin: createDefaultSkin(dragon),
        });
        mod.description = 'A three-headed dragon of 64 boxes.';
        mod.elements = [
            { ...dragon, kind: 'creature', displayName: 'Fire Hydra', model, skin: context.addTexture(skin) },
        ];
    });
}

/** Selects a part and applies `edits` in order, as the Creature Builder does. */
export function applyBodyEdits(body: Body, selectedPartId: string | null, edits: BodyEdit[]): Body {
    let state: BuilderState = { body, selectedPartId };
    for (const edit of edits) {
        const result = applyBodyEdit(state, edit);
        if ('exceededLimit' in result) {
            throw new RangeError(`edit ${edit.type} exceeds the ${result.exceededLimit} limit`);
        }
        state = result.state;
    }
    return state.body;
}
