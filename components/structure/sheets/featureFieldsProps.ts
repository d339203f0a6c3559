import type { Problem } from '@/core/check/problem';
import type { Floor } from '@/core/mod/structure/structureSchema';

import type { PlanEditor } from '../usePlanHistory';

export type FeatureFieldsProps = {
    floors: Floor[];
    floorIndex: number;
    /** The problems of the feature's own cells. */
    problems: Problem[];
    editPlan: PlanEditor;
};
