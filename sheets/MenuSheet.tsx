import { Icon, type IconSource } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { useSheet } from '@/hooks/useSheet';

export type MenuItem = {
    label: string;
    icon: IconSource;
    isDestructive?: boolean;
    isDisabled?: boolean;
    /** Called after the sheet has closed. */
    onSelect: () => void;
};

type MenuSheetProps = { title: string; items: MenuItem[]; onClose: () => void };

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={title}>
            <RowGroup>
                {items.map(({ label, icon, isDestructive, isDisabled, onSelect }) => {
                    const color = isDestructive ? colors.danger : colors.text;
                    return (
                        <ListRow
                            key={label}
                            title={label}
                            titleColor={color}
                            leading={<Icon source={icon} color={color} />}
                            trailing={null}
                            isDisabled={isDisabled}
                            onPress={() => sheet.dismissSheet(onSelect)}
                        />
                    );
                })}
            </RowGroup>
        </Sheet>
    );
}
