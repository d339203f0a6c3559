import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/ui/theme';

const SECTION_GAP = 12;

/** The scrolling column of cards and sections under a screen's header. It takes focus, so that a keyboard can scroll it. */
export function ScrollingBody({ children }: PropsWithChildren) {
    const paddingBottom = useSafeAreaInsets().bottom + SECTION_GAP;
    return (
        <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: layout.screenInset, paddingTop: SECTION_GAP, gap: SECTION_GAP },
});
