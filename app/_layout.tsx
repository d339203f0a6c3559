import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppErrorBoundary } from '@/components/shell/AppErrorBoundary';
import { AppToaster } from '@/components/shell/AppToaster';
import { colors, DISPLAY_FONT_FAMILY } from '@/components/ui/theme';
import { LocaleProvider } from '@/context/LocaleContext';
import { StorageProvider } from '@/context/StorageContext';
import { useStorageLifecycle } from '@/hooks/useStorageLifecycle';

void preventAutoHideAsync();

// Keeps the tabs under a screen that a link opened.
export const unstable_settings = { anchor: '(tabs)' };

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export default function RootLayout() {
    const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: DelaGothicOne_400Regular });
    const isReady = isFontLoaded || fontError !== null;

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <StorageProvider>
                    <LocaleProvider>
                        <TrueSheetProvider>
                            <StatusBar style="light" />
                            <AppErrorBoundary>
                                <RootStack />
                            </AppErrorBoundary>
                            <AppToaster />
                        </TrueSheetProvider>
                    </LocaleProvider>
                </StorageProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}

// No navigator sets `freezeOnBlur`: with three frozen screens, React 19 retries their Suspense boundaries for ever.
function RootStack() {
    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            {/* From iOS 26, a full-screen back swipe would cancel drags on sliders and models. */}
            <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
            <NavigationEffects />
        </ThemeProvider>
    );
}

/** A sibling of the stack, so that reading the current route does not render the stack again. */
function NavigationEffects() {
    useStorageLifecycle();
    usePreloadedEditors();
    return null;
}

/** Evaluates the editors, with three and the compiler, while the user is still choosing what to open. */
function usePreloadedEditors(): void {
    const isEditorNext = /^\/(new|mod)\//.test(usePathname());

    useEffect(() => {
        if (!isEditorNext) return;
        const callbackId = requestIdleCallback(() => void require('./mod/[modId]/element/[elementId]'));
        return () => cancelIdleCallback(callbackId);
    }, [isEditorNext]);
}
