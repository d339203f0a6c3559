import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { colors, layout, radii } from './theme';

type ToastProps = { text: string; tone: 'success' | 'error'; onUndo?: () => void };

export function Toast({ text, tone, onUndo }: ToastProps) {
    const translate = useTranslate();

    return (
        <View style={styles.column}>
            <Row gap={12} style={styles.toast}>
                <IconBadge icon={tone === 'success' ? Check : CircleAlert} tone={tone} size={28} />
                <AppText variant="label" style={styles.text}>
                    {text}
                </AppText>
                {onUndo && (
                    <Button
                        label={translate('common.undo')}
                        icon={Undo}
                        variant="primary"
                        size="small"
                        onPress={onUndo}
                    />
                )}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
    toast: {
        minHeight: 60,
        marginHorizontal: layout.screenInset,
        padding: 8,
        paddingLeft: 12,
        borderWidth: 1,
        borderColor: colors.controlSelected,
        borderRadius: radii.medium,
        backgroundColor: colors.control,
    },
    text: { flex: 1 },
});
