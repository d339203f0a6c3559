import type { Structure } from '@/core/mod/structure/structureSchema';

import type { PlanEditor } from './usePlanHistory';

/** What the plan and the 3D view share. */
export type PanelProps = {
    structure: Structure;
    floorIndex: number;
    onSelectFloor: (floorIndex: number) => void;
    editPlan: PlanEditor;
};
