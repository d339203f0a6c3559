import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

/** `text` is empty for a package that ships no licence file. */
export type PackageLicense = { packageName: string; licenseId: string; text: string };

type LicenseSheetProps = { license: PackageLicense; onClose: () => void };

export function LicenseSheet({ license: { packageName, licenseId, text }, onClose }: LicenseSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={packageName}>
            <AppText variant="caption" color={colors.textMuted}>
                {text || translate('licenses.noText', { licenseId })}
            </AppText>
            <Button label={translate('common.close')} onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
