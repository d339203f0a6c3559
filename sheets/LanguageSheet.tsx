import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { colors, radii } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toasts';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale, useSelectLocale } from '@/context/LocaleContext';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';
import { LOCALES, type Locale } from '@/i18n/locales';

type LanguageSheetProps = { onClose: () => void };

export function LanguageSheet({ onClose }: LanguageSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const currentLocale = useLocale();
    const selectLocale = useSelectLocale();

    function handleSelect(locale: Locale): void {
        selectLocale(locale).catch(() => showToast(translate('language.saveFailed'), 'error'));
        sheet.dismissSheet();
    }

    return (
        <Sheet controller={sheet} title={translate('language.title')}>
            <View role="radiogroup" aria-label={translate('language.title')} style={styles.grid}>
                {LOCALES.map((locale) => {
                    const isSelected = locale.tag === currentLocale.tag;
                    return (
                        <Touchable
                            key={locale.tag}
                            role="radio"
                            label={locale.nativeName}
                            accessibilityLanguage={locale.tag}
                            aria-checked={isSelected}
                            onPress={() => handleSelect(locale)}
                            style={[styles.option, isSelected && styles.selectedOption]}
                        >
                            <AppText variant="label">{locale.nativeName}</AppText>
                            {isSelected && <Icon source={Check} size={18} color={colors.link} />}
                        </Touchable>
                    );
                })}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
    option: {
        width: '49%',
        minHeight: 52,
        paddingHorizontal: 12,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    selectedOption: { backgroundColor: colors.primaryTint },
});
