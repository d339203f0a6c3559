import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MessageBlock } from './MessageBlock';

type StateMessageProps = {
    illustration: ReactNode;
    title: string;
    description: string;
    /** The buttons that lead out of this state. */
    children?: ReactNode;
};

/** Fills a screen that is empty, failed or has nothing to show, and says what to do next. */
export function StateMessage({ children, ...messageProps }: StateMessageProps) {
    return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <MessageBlock {...messageProps} />
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: 12, gap: 20, justifyContent: 'center' },
    actions: { minWidth: 232, maxWidth: '100%', alignSelf: 'center', gap: 4 },
});
