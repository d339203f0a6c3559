import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { SheetController } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { SheetOpeningContext } from './SheetOpeningContext';
import { colors, radii } from './theme';

type SheetFrameProps = TrueSheetProps & { controller: SheetController; title: string };

// Leaves room above a tall sheet for the tap that closes it.
const MAX_HEIGHT_RATIO = 0.88;

/** The app's styling of TrueSheet. Use `Sheet` unless the content brings its own list. */
export function SheetFrame({
    controller: { sheetRef, handleDidDismiss },
    title,
    children,
    ...sheetProps
}: SheetFrameProps) {
    const translate = useTranslate();
    const { height: windowHeight } = useWindowDimensions();
    const [isOpening, setIsOpening] = useState(true);

    return (
        <TrueSheet
            ref={sheetRef}
            backgroundColor={colors.background}
            backgroundStyle={{ backgroundColor: colors.background }}
            cornerRadius={radii.sheet}
            maxContentHeight={Math.round(windowHeight * MAX_HEIGHT_RATIO)}
            dimOpacity={0.7}
            grabberOptions={{ color: colors.controlSelected, adaptive: false, width: 36, height: 5, topMargin: 12 }}
            accessibilityOptions={{ paneTitle: title, grabberLabel: translate('sheet.grabber') }}
            onDidPresent={() => setIsOpening(false)}
            onDidDismiss={handleDidDismiss}
            {...sheetProps}
        >
            <SheetOpeningContext value={isOpening}>{children}</SheetOpeningContext>
        </TrueSheet>
    );
}
