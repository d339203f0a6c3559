import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { SheetController } from '@/hooks/useSheet';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetFrame } from './SheetFrame';

type SheetProps = PropsWithChildren<{
    controller: SheetController;
    title: string;
    /** For content that shows its own heading. A screen reader still announces `title`. */
    isTitleHidden?: boolean;
    /** Buttons that stay in view while the content scrolls. */
    footer?: ReactNode;
}>;

/** A bottom sheet as tall as its content, which scrolls if the screen is too short. */
export function Sheet({ controller, title, isTitleHidden, footer, children }: SheetProps) {
    const scrollViewRef = useRef<ScrollView>(null);

    return (
        <SheetFrame
            controller={controller}
            title={title}
            detents={['auto']}
            scrollableRef={scrollViewRef}
            style={styles.body}
            footer={footer ? <SheetFooter>{footer}</SheetFooter> : undefined}
        >
            <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
                {/* On Android a sheet is outside the app's gesture root. */}
                <GestureHandlerRootView style={[styles.content, !footer && styles.bottomEdge]}>
                    {!isTitleHidden && (
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                    )}
                    {children}
                    <DoubleTapGuard />
                </GestureHandlerRootView>
            </ScrollView>
        </SheetFrame>
    );
}

function SheetFooter({ children }: PropsWithChildren) {
    return (
        <View style={[styles.footer, styles.bottomEdge]}>
            {children}
            <DoubleTapGuard />
        </View>
    );
}

const styles = StyleSheet.create({
    // Without this, TrueSheet's native layout lets tall content push the footer out of the sheet.
    body: { flexShrink: 1 },
    content: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 36, gap: 12 },
    footer: { paddingHorizontal: 16, paddingTop: 12, gap: 12 },
    bottomEdge: { paddingBottom: 16 },
});
