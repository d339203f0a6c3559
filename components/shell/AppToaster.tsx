import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 84;

export function AppToaster() {
    const insets = useSafeAreaInsets();
    return (
        <Toaster
            theme="dark"
            position="bottom-center"
            offset={insets.bottom + BOTTOM_OFFSET}
            visibleToasts={2}
            // On iOS the overlay hides the rest of the app from VoiceOver, and covers the buttons of an open sheet.
            fullWindowOverlay={false}
            swipeToDismissDirection="left"
        />
    );
}
