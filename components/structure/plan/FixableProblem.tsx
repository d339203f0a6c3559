import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { radii } from '@/components/ui/theme';
import { TONE_COLORS } from '@/components/ui/toneColors';
import type { Problem } from '@/core/check/problem';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

type FixableProblemProps = { problem: Problem; fixLabelId: MessageId; onFix: () => void };

export function FixableProblem({ problem: { severity, titleId, values }, fixLabelId, onFix }: FixableProblemProps) {
    const translate = useTranslate();

    return (
        <View style={[styles.row, { backgroundColor: TONE_COLORS[severity].backgroundColor }]}>
            <View style={styles.notice}>
                <Notice tone={severity} text={translate(titleId, values)} />
            </View>
            <View style={styles.button}>
                <Button
                    label={translate(fixLabelId, values)}
                    icon={WandSparkles}
                    variant="primary"
                    size="small"
                    onPress={onFix}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.medium },
    notice: { flex: 1 },
    button: { maxWidth: '50%', padding: 6, paddingLeft: 0 },
});
