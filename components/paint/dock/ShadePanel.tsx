import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useTranslate } from '@/hooks/useTranslate';

import { usePaintState, type PaintDocumentProps } from '../usePaintState';

const DIRECTIONS = [
    { direction: 'lighter', icon: Sun },
    { direction: 'darker', icon: Moon },
] as const;

export function ShadePanel({ paintDocument }: PaintDocumentProps) {
    const translate = useTranslate();
    const { shadeDirection } = usePaintState(paintDocument, 'settings');

    return (
        <View role="radiogroup" aria-label={translate('paint.tool.shade')} style={styles.panel}>
            {DIRECTIONS.map(({ direction, icon }) => (
                <Chip
                    key={direction}
                    isFlexible
                    role="radio"
                    label={translate(`paint.shade.${direction}`)}
                    icon={icon}
                    isSelected={direction === shadeDirection}
                    onPress={() => paintDocument.updateSettings({ shadeDirection: direction })}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, flexDirection: 'row', gap: 6 },
});
