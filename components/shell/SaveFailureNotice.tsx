import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { layout } from '@/components/ui/theme';
import { useStorage } from '@/context/StorageContext';
import { useTranslate } from '@/hooks/useTranslate';

/** Stays on every screen for as long as a draft cannot be saved. */
export function SaveFailureNotice() {
    const translate = useTranslate();
    const { autosaver } = useStorage();
    const failure = useSyncExternalStore(autosaver.subscribeToFailure, autosaver.getFailure);
    if (!failure) return null;

    return (
        <View style={styles.container}>
            <Notice tone="error" text={translate(`saveFailure.${failure}`)} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: layout.screenInset, paddingTop: 8 },
});
