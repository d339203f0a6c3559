import { AutoScrollChips } from '@/components/ui/AutoScrollChips';

type PartChipsProps<Id> = {
    label: string;
    entries: { partIds: Id[]; name: string }[];
    selectedId: Id;
    onSelect: (partId: Id) => void;
};

/** One chip per part, or per mirrored pair. */
export function PartChips<Id>({ label, entries, selectedId, onSelect }: PartChipsProps<Id>) {
    const options = entries.map(({ partIds, name }) => ({
        value: partIds.includes(selectedId) ? selectedId : partIds[0],
        label: name,
    }));
    return <AutoScrollChips label={label} options={options} value={selectedId} onChange={onSelect} />;
}
