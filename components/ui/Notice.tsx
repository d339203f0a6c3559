import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { radii } from './theme';
import { TONE_COLORS } from './toneColors';

export const NOTICE_ICONS = { info: Lightbulb, warning: TriangleAlert, error: CircleAlert };

type NoticeProps = { tone: keyof typeof NOTICE_ICONS; text: string };

export function Notice({ tone, text }: NoticeProps) {
    const { backgroundColor, color } = TONE_COLORS[tone];
    useAnnouncement(text, { skipsInitialText: tone === 'info' });

    return (
        <Row accessible role={tone === 'info' ? undefined : 'alert'} style={[styles.notice, { backgroundColor }]}>
            <Icon source={NOTICE_ICONS[tone]} size={20} color={color} />
            <AppText variant="caption" color={color}>
                {text}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.medium },
});
