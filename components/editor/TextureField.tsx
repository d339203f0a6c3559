import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { colors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { Texture } from '@/core/mod/textureSchema';
import { useTextureBitmap } from '@/hooks/queries/useTextureBitmap';
import { useTranslate } from '@/hooks/useTranslate';

import { FormField } from './EditorForm';
import { PaintRow } from './PaintRow';

type TextureFieldProps = {
    elementId: string;
    field: string;
    label: string;
    texture: Texture | null;
    onUseDefault: () => void;
};

/** Shows an element's main texture and opens it in Paint. It offers the default texture while there is no usable one. */
export function TextureField({ elementId, field, label, texture, onUseDefault }: TextureFieldProps) {
    const translate = useTranslate();
    const { data: bitmap, isError } = useTextureBitmap(useOpenMod().id, texture);
    const state = getTextureState(texture, isError);

    return (
        <FormField name={field} areProblemsHidden={texture === null}>
            <RowGroup>
                <PaintRow
                    elementId={elementId}
                    field={field}
                    title={label}
                    subtitle={translate(`texture.${state}`)}
                    subtitleColor={state === 'ready' ? colors.success : colors.textMuted}
                    bitmap={bitmap}
                />
                {state !== 'ready' && (
                    <View style={styles.action}>
                        <Button
                            label={translate('common.useDefaultTexture')}
                            icon={WandSparkles}
                            variant="primary"
                            size="small"
                            onPress={onUseDefault}
                        />
                    </View>
                )}
            </RowGroup>
        </FormField>
    );
}

function getTextureState(texture: Texture | null, isUnreadable: boolean) {
    if (isUnreadable) return 'unreadable';
    return texture === null || texture.opacity === 'transparent' ? 'missing' : 'ready';
}

const styles = StyleSheet.create({
    action: { padding: 10, backgroundColor: colors.surface },
});
