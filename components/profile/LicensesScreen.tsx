import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit/array/sortBy';
import { inflateSync, strFromU8, strToU8 } from 'fflate';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import licenseFile from '@/assets/generated/licenses.json';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { colors, layout } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';
import { LicenseSheet, type PackageLicense } from '@/sheets/LicenseSheet';

const licenseGroupsSchema = z.array(
    z.object({ packageNames: z.array(z.string()), licenseId: z.string(), text: z.string() }),
);

export function LicensesScreen() {
    const translate = useTranslate();
    const insets = useSafeAreaInsets();
    const [licenses] = useState(listPackageLicenses);
    const [openLicense, setOpenLicense] = useState<PackageLicense | null>(null);

    return (
        <Screen header={<AppHeader title={translate('licenses.title')} />}>
            <FlashList
                data={licenses}
                renderItem={({ item }) => (
                    <View style={styles.row}>
                        <RowGroup>
                            <ListRow
                                title={item.packageName}
                                subtitle={item.licenseId}
                                onPress={() => setOpenLicense(item)}
                            />
                        </RowGroup>
                    </View>
                )}
                ListHeaderComponent={
                    <AppText color={colors.textMuted} style={styles.description}>
                        {translate('licenses.description')}
                    </AppText>
                }
                contentContainerStyle={{ paddingBottom: insets.bottom }}
            />
            {openLicense && <LicenseSheet license={openLicense} onClose={() => setOpenLicense(null)} />}
        </Screen>
    );
}

function listPackageLicenses(): PackageLicense[] {
    const jsonBytes = inflateSync(strToU8(atob(licenseFile.deflatedJsonBase64), true));
    const licenseGroups = licenseGroupsSchema.parse(JSON.parse(strFromU8(jsonBytes)));
    const licenses = licenseGroups.flatMap(({ packageNames, licenseId, text }) =>
        packageNames.map((packageName) => ({ packageName, licenseId, text })),
    );
    return sortBy(licenses, ['packageName']);
}

const styles = StyleSheet.create({
    description: { padding: 16 },
    row: { paddingHorizontal: layout.screenInset, paddingBottom: 4 },
});
