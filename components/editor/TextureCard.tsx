import Paintbrush from 'lucide-react-native/icons/paintbrush';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BitmapImage } from '@/components/ui/BitmapImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors, radii } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { Texture } from '@/core/mod/textureSchema';
import { useTextureBitmap } from '@/hooks/queries/useTextureBitmap';
import { useTranslate } from '@/hooks/useTranslate';

type TextureCardProps = { label: string; texture: Texture | null; onUseDefault: () => void };

const SWATCH_SIZE = 56;

export function TextureCard({ label, texture, onUseDefault }: TextureCardProps) {
    const translate = useTranslate();
    const { data: bitmap, isError } = useTextureBitmap(useOpenMod().id, texture);
    const state = getTextureState(texture, isError);

    return (
        <Card>
            <Row gap={12}>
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
                        {translate(`texture.${state}`)}
                    </AppText>
                </View>
            </Row>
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
