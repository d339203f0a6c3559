import type { FlashListRef } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CatalogBrowser, isSmallCatalog, type Catalog, type CatalogEntry } from '@/components/common/CatalogBrowser';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

export type PickerSheetProps<Value> = {
    title: string;
    selectedKey?: string | null;
    /** Called after the sheet has closed. */
    onSelect: (value: Value) => void;
    onClose: () => void;
};

type CatalogSheetProps<Value> = PickerSheetProps<Value> & { catalog: Catalog<Value> };

const MAX_DETENT = 0.88;
/** The title and two rows of cards. */
const SMALL_SHEET_HEIGHT = 420;

export function CatalogSheet<Value>({ title, catalog, selectedKey, onSelect, onClose }: CatalogSheetProps<Value>) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const listRef = useRef<FlashListRef<CatalogEntry<Value>>>(null);
    const { height: windowHeight } = useWindowDimensions();
    const detent = isSmallCatalog(catalog) ? Math.min(SMALL_SHEET_HEIGHT / windowHeight, MAX_DETENT) : MAX_DETENT;

    return (
        <SheetFrame controller={sheet} title={title} detents={[detent]} scrollableRef={listRef} style={styles.content}>
            <Row style={styles.header}>
                <AppText role="heading" variant="title">
                    {title}
                </AppText>
                <IconButton label={translate('common.close')} icon={X} variant="muted" onPress={sheet.dismissSheet} />
            </Row>
            <CatalogBrowser
                listRef={listRef}
                catalog={catalog}
                selectedKey={selectedKey}
                onSelect={(value) => sheet.dismissSheet(() => onSelect(value))}
            />
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    header: { paddingTop: 24, paddingLeft: 16, paddingRight: 8, justifyContent: 'space-between' },
});
