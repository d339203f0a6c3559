import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';
import { listValidParentIds } from '@/core/mod/creature/attachPart';
import type { PartEntry } from '@/core/mod/creature/listPartEntries';
import type { Part } from '@/core/model/modelSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { PartChips } from './PartChips';

type ParentFieldProps = {
    parts: Part[];
    entries: PartEntry[];
    part: Part;
    onChange: (parentId: string | null) => void;
};

export function ParentField({ parts, entries, part, onChange }: ParentFieldProps) {
    const translate = useTranslate();
    const label = translate('creature.parent');
    const validParentIds = listValidParentIds(parts, part.id);
    const options = [
        ...entries.filter(({ partIds }) => validParentIds.includes(partIds[0])),
        { partIds: [null], name: translate('creature.parent.none') },
    ];

    return (
        <View style={styles.field}>
            <AppText variant="smallLabel" color={colors.textMuted} style={styles.label}>
                {label}
            </AppText>
            <PartChips<string | null> label={label} entries={options} selectedId={part.parentId} onSelect={onChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4, paddingLeft: 8 },
    label: { paddingLeft: 4 },
});
