import { Component, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

import { FailureMessage } from './FailureMessage';

/** Catches render errors below the storage provider, so that unsaved drafts survive a crashed screen. */
export class AppErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    override render() {
        if (!this.state.hasError) return this.props.children;
        return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
    const translate = useTranslate();

    return (
        <SafeAreaView style={styles.screen}>
            <FailureMessage description={translate('failure.crash')} onRetry={onRetry} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
});
