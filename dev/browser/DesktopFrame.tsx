import type { CSSProperties, SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/components/ui/theme';

const PHONE_SIZE_PX = { width: 390, height: 844 };

const initialUrl = window.location.href;

/** Shows the preview in an iframe of a phone's size, so that the app measures that size as its window. */
export default function DesktopFrame() {
    return (
        <View style={styles.page}>
            <iframe title="Mobsmith" src={initialUrl} style={iframeStyle} onLoad={mirrorIframeUrl} />
        </View>
    );
}

/** Keeps the address bar on the iframe's route, so that a reload returns to the same screen. */
function mirrorIframeUrl({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>): void {
    // Older browsers lack `navigation`.
    contentWindow?.navigation?.addEventListener('currententrychange', () =>
        history.replaceState(null, '', contentWindow.location.href),
    );
}

const iframeStyle: CSSProperties = {
    ...PHONE_SIZE_PX,
    maxHeight: '100%',
    border: 'none',
    borderRadius: 24,
    backgroundColor: colors.background,
};

const styles = StyleSheet.create({
    page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
});
