import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { getPaintRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { BitmapImage } from '@/components/ui/BitmapImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenMod } from '@/context/OpenModContext';
import type { Texture } from '@/core/mod/textureSchema';
import { useTextureBitmap } from '@/hooks/queries/useTextureBitmap';
import { useTranslate } from '@/hooks/useTranslate';

type TextureCardProps = {
    elementId: string;
    field: string;
    label: string;
    texture: Texture | null;
    onUseDefault: () => void;
};

const SWATCH_SIZE = 56;

/** Shows an element's main texture and opens it in Paint. It offers the default texture while there is no usable one. */
export function TextureCard({ elementId, field, label, texture, onUseDefault }: TextureCardProps) {
    const translate = useTranslate();
    const modId = useOpenMod().id;
    const { data: bitmap, isError } = useTextureBitmap(modId, texture);
    const state = getTextureState(texture, isError);
    const stateText = translate(`texture.${state}`);

    return (
        <Card>
            <Touchable
                label={label}
                description={stateText}
                onPress={() => router.navigate(getPaintRoute(modId, elementId, field))}
                style={styles.row}
            >
                <View style={styles.swatch}>
                    {bitmap ? (
                        <BitmapImage bitmap={bitmap} size={SWATCH_SIZE - 8} />
                    ) : (
                        <Icon source={Paintbrush} color={colors.textMuted} />
                    )}
                </View>
                <View style={styles.texts}>
                    <AppText variant="rowTitle">{label}</AppText>
                    <AppText variant="caption" color={state === 'ready' ? colors.success : colors.textMuted}>
                        {stateText}
                    </AppText>
                </View>
                <Icon source={ChevronRight} color={colors.textMuted} />
            </Touchable>
            {state !== 'ready' && (
                <Button
                    label={translate('common.useDefaultTexture')}
                    icon={WandSparkles}
                    variant="primary"
                    size="small"
                    onPress={onUseDefault}
                />
            )}
        </Card>
    );
}

function getTextureState(texture: Texture | null, isUnreadable: boolean) {
    if (isUnreadable) return 'unreadable';
    return texture === null || texture.opacity === 'transparent' ? 'missing' : 'ready';
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    swatch: {
        width: SWATCH_SIZE,
        height: SWATCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
    },
    texts: { flex: 1 },
});
