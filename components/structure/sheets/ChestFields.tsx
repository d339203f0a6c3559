import { Fragment } from 'react';
import { useIntl } from 'react-intl';

import { AddItemButton } from '@/components/editor/AddItemButton';
import { Notice } from '@/components/ui/Notice';
import { SliderField } from '@/components/ui/SliderField';
import type { Reference } from '@/core/mod/reference';
import { formatCellField } from '@/core/mod/structure/cellField';
import { DEFAULT_LOOT_WEIGHT } from '@/core/mod/structure/loot';
import { MAX_LOOT_ENTRY_COUNT, ROLL_COUNT_RANGE, type Chest } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

import type { FeatureFieldsProps } from './featureFieldsProps';
import { HeldKeys } from './HeldKeys';
import { LootEntryCard } from './LootEntryCard';
import { ProblemNotices } from './ProblemNotices';

export function ChestFields({ chest, floors, floorIndex, problems, editPlan }: FeatureFieldsProps & { chest: Chest }) {
    const { cellIndex, lootEntries } = chest;
    const intl = useIntl();
    const translate = useTranslate();

    function setFields(fields: Partial<Chest>): void {
        const chestIndex = floors[floorIndex].chests.indexOf(chest);
        editPlan((plan) => Object.assign(plan.floors[floorIndex].chests[chestIndex], fields));
    }

    function addEntry(item: Reference): void {
        setFields({ lootEntries: [...lootEntries, { item, minCount: 1, maxCount: 1, weight: DEFAULT_LOOT_WEIGHT }] });
    }

    const listEntryProblems = (entryIndex: number) =>
        problems.filter(({ field }) => field === formatCellField({ floorIndex, cellIndex }, entryIndex));

    return (
        <>
            <HeldKeys floors={floors} holderId={chest.id} />
            {lootEntries.length === 0 ? (
                <Notice tone="info" text={translate('structure.chest.empty')} />
            ) : (
                <SliderField
                    label={translate('structure.chest.rollCount')}
                    range={ROLL_COUNT_RANGE}
                    value={chest.rollCount}
                    formatValue={(count) => intl.formatNumber(count)}
                    describeValue={() => translate('structure.chest.rollCount.hint')}
                    onChange={(rollCount) => setFields({ rollCount })}
                />
            )}
            {lootEntries.map((entry, index) => (
                <Fragment key={index}>
                    <LootEntryCard
                        entry={entry}
                        otherEntries={lootEntries.toSpliced(index, 1)}
                        onChange={(changedEntry) => setFields({ lootEntries: lootEntries.with(index, changedEntry) })}
                        onRemove={() => setFields({ lootEntries: lootEntries.toSpliced(index, 1) })}
                    />
                    <ProblemNotices problems={listEntryProblems(index)} />
                </Fragment>
            ))}
            {lootEntries.length < MAX_LOOT_ENTRY_COUNT ? (
                <AddItemButton labelId="structure.loot.add" onSelect={addEntry} />
            ) : (
                <Notice tone="info" text={translate('structure.limit.loot', { max: MAX_LOOT_ENTRY_COUNT })} />
            )}
        </>
    );
}
