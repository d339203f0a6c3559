import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { SheetController } from '@/hooks/useSheet';

import { AppText } from './AppText';
import { SheetFrame } from './SheetFrame';

type SheetProps = PropsWithChildren<{
    controller: SheetController;
    title: string;
    /** For content that shows its own heading. A screen reader still announces `title`. */
    isTitleHidden?: boolean;
}>;

/** A bottom sheet as tall as its content, which scrolls if the screen is too short. */
export function Sheet({ controller, title, isTitleHidden, children }: SheetProps) {
    const scrollViewRef = useRef<ScrollView>(null);

    return (
        <SheetFrame controller={controller} title={title} detents={['auto']} scrollableRef={scrollViewRef}>
            <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
                {/* On Android a sheet is outside the app's gesture root. */}
                <GestureHandlerRootView style={styles.content}>
                    {!isTitleHidden && (
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                    )}
                    {children}
                </GestureHandlerRootView>
            </ScrollView>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: 16, paddingTop: 36, gap: 12 },
});
