import { IconTile, type ColoredIcon } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';

type IconOptionSheetProps<Value> = {
    title: string;
    options: (ColoredIcon & { value: Value; label: string; description: string })[];
    /** Called after the sheet has closed. */
    onSelect: (value: Value) => void;
    onClose: () => void;
};

export function IconOptionSheet<Value extends string>({
    title,
    options,
    onSelect,
    onClose,
}: IconOptionSheetProps<Value>) {
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={title}>
            <RowGroup>
                {options.map(({ value, label, description, icon, color }) => (
                    <ListRow
                        key={value}
                        title={label}
                        subtitle={description}
                        leading={<IconTile icon={icon} color={color} size={40} />}
                        trailing={null}
                        onPress={() => sheet.dismissSheet(() => onSelect(value))}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
