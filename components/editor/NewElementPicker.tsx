import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CatalogBrowser, type Catalog } from '@/components/common/CatalogBrowser';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';

type NewElementPickerProps<Value> = { title: string; catalog: Catalog<Value>; onSelect: (value: Value) => void };

/** The screen on which the user picks what a new element starts from. */
export function NewElementPicker<Value>({ title, catalog, onSelect }: NewElementPickerProps<Value>) {
    const insets = useSafeAreaInsets();

    return (
        <Screen header={<AppHeader title={title} />}>
            <CatalogBrowser catalog={catalog} bottomInset={insets.bottom} onSelect={onSelect} />
        </Screen>
    );
}
