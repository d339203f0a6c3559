import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ModIllustration } from '@/components/common/ModIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { MessageBlock } from '@/components/ui/MessageBlock';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { colors, radii } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { MessageId } from '@/core/text/message';
import type { PlayTarget } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';

import { ShareSheetHint } from './ShareSheetHint';

const STEP_PROGRESS = {
    preparing: { taskIndex: 1, initialProgress: 0.3 },
    building: { taskIndex: 1, initialProgress: 0.3 },
    built: { taskIndex: 2, initialProgress: 1 },
    handingOver: { taskIndex: 2, initialProgress: 1 },
};
const BUILD_PROGRESS_SHARE = 0.6;
const TASK_MARKER_SIZE = 30;

type ProgressStepProps = {
    target: PlayTarget;
    step: keyof typeof STEP_PROGRESS;
    buildProgress: number;
    onCancel: () => void;
};

export function ProgressStep({ target, step, buildProgress, onCancel }: ProgressStepProps) {
    const translate = useTranslate();
    const title = translate('play.progress.title', { name: useOpenMod().name });
    const taskIds: MessageId[] = [
        'play.task.check',
        target === 'world' ? 'play.task.buildWorld' : 'play.task.build',
        target === 'share' ? 'play.task.handOver.share' : 'play.task.handOver.game',
    ];
    const { taskIndex, initialProgress } = STEP_PROGRESS[step];
    const progress = initialProgress + (step === 'building' ? BUILD_PROGRESS_SHARE * buildProgress : 0);

    return (
        <>
            <MessageBlock illustration={<ModIllustration size={144} />} title={title} />
            <ProgressBar label={title} progress={progress} />
            {taskIds.map((taskId, index) => (
                <Row key={taskId} gap={12}>
                    {index < taskIndex ? (
                        <IconBadge icon={Check} tone="success" size={TASK_MARKER_SIZE} />
                    ) : (
                        <View style={styles.marker}>
                            {index === taskIndex && <ActivityIndicator aria-hidden color={colors.link} />}
                        </View>
                    )}
                    <AppText variant="label" color={index <= taskIndex ? colors.text : colors.textMuted}>
                        {translate(taskId)}
                    </AppText>
                </Row>
            ))}
            {target !== 'share' && <ShareSheetHint />}
            <Button label={translate('common.cancel')} onPress={onCancel} />
        </>
    );
}

const styles = StyleSheet.create({
    marker: {
        width: TASK_MARKER_SIZE,
        height: TASK_MARKER_SIZE,
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceRaised,
    },
});
