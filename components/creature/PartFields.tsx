import { useState } from 'react';

import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { BodyEdit } from '@/core/mod/creature/applyBodyEdit';
import type { PartEntry } from '@/core/mod/creature/listPartEntries';
import type { NumberRange } from '@/core/mod/numberRange';
import { MAX_ORIGIN_DISTANCE_PX, MAX_ROTATION_DEGREES, PART_SIZE_RANGE, type Part } from '@/core/model/modelSchema';
import { getBoxCenter } from '@/core/model/pivot';
import { useTranslate } from '@/hooks/useTranslate';

import { ParentField } from './ParentField';
import { VectorSteppers } from './VectorSteppers';

export type SelectedPartProps = { parts: Part[]; entries: PartEntry[]; part: Part; onEdit: (edit: BodyEdit) => void };

const TABS = ['size', 'position', 'rotation', 'parent'] as const;
const POSITION_RANGE: NumberRange = { min: -MAX_ORIGIN_DISTANCE_PX, max: MAX_ORIGIN_DISTANCE_PX, step: 1 };
const ROTATION_RANGE: NumberRange = { min: -MAX_ROTATION_DEGREES, max: MAX_ROTATION_DEGREES, step: 15 };

export function PartFields({ parts, entries, part, onEdit }: SelectedPartProps) {
    const translate = useTranslate();
    const [tab, setTab] = useState<(typeof TABS)[number]>('size');
    const [x, y, z] = getBoxCenter(part).map(Math.round);

    return (
        <>
            <UnderlineTabs
                options={TABS.map((value) => ({ value, label: translate(`creature.tab.${value}`) }))}
                value={tab}
                onChange={setTab}
            />
            {tab === 'size' && (
                <VectorSteppers
                    property="size"
                    range={PART_SIZE_RANGE}
                    value={part.size}
                    onChange={(size) => onEdit({ type: 'resize', size })}
                />
            )}
            {tab === 'position' && (
                // The mob faces −Z, so the stepper for "forwards" shows z negated.
                <VectorSteppers
                    property="position"
                    range={POSITION_RANGE}
                    value={[x, y, -z]}
                    onChange={([nextX, nextY, forward]) =>
                        onEdit({ type: 'move', offset: [nextX - x, nextY - y, -forward - z] })
                    }
                />
            )}
            {tab === 'rotation' && (
                <VectorSteppers
                    property="rotation"
                    range={ROTATION_RANGE}
                    value={part.rotation}
                    onChange={(rotation) => onEdit({ type: 'rotate', rotation })}
                />
            )}
            {tab === 'parent' && (
                <ParentField
                    parts={parts}
                    entries={entries}
                    part={part}
                    onChange={(parentId) => onEdit({ type: 'attach', parentId })}
                />
            )}
        </>
    );
}
