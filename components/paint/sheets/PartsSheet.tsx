import { without } from 'es-toolkit/array/without';
import { xor } from 'es-toolkit/array/xor';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { colors, layout } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Model } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { labelParts } from '@/core/paint/editor/labelParts';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { TexturePreview } from '../TexturePreview';

type PartsSheetProps = {
    model: Model;
    bitmap: Bitmap;
    hiddenPartIds: string[];
    onChange: (hiddenPartIds: string[]) => void;
    onClose: () => void;
};

const PREVIEW_SIZE_POINTS = 36;

export function PartsSheet({ model, bitmap, hiddenPartIds, onChange, onClose }: PartsSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const arePreviewsShown = useDeferredValue(true, false);
    const partModels = useMemo(() => model.parts.map((part) => ({ ...model, parts: [part] })), [model]);
    const partIds = model.parts.map(({ id }) => id);
    const shownPartCount = partIds.length - hiddenPartIds.length;

    function hidePartsAndClose(newHiddenPartIds: string[]): void {
        onChange(newHiddenPartIds);
        sheet.dismissSheet();
    }

    return (
        <Sheet controller={sheet} title={translate('paint.parts.title')}>
            <AppText color={colors.textMuted}>{translate('paint.parts.hint')}</AppText>
            <Button
                label={translate('paint.parts.showAll')}
                icon={Eye}
                size="small"
                isDisabled={hiddenPartIds.length === 0}
                onPress={() => hidePartsAndClose([])}
            />
            <RowGroup>
                {labelParts(model.parts, translate).map(({ part: { id }, label: name }, index) => {
                    const isShown = !hiddenPartIds.includes(id);
                    return (
                        <Row key={id} style={styles.row}>
                            <View style={styles.preview}>
                                {arePreviewsShown && (
                                    <TexturePreview
                                        bitmap={bitmap}
                                        model={partModels[index]}
                                        size={PREVIEW_SIZE_POINTS}
                                    />
                                )}
                            </View>
                            <AppText
                                variant="label"
                                color={isShown ? colors.text : colors.textMuted}
                                style={styles.name}
                            >
                                {name}
                            </AppText>
                            <Touchable
                                label={translate('paint.parts.isolate.label', { name })}
                                description={translate('paint.parts.isolate')}
                                onPress={() => hidePartsAndClose(without(partIds, id))}
                                style={styles.isolateButton}
                            >
                                <AppText variant="smallLabel" color={colors.link}>
                                    {translate('paint.parts.isolate')}
                                </AppText>
                            </Touchable>
                            <IconButton
                                label={translate('paint.parts.show', { name })}
                                icon={isShown ? Eye : EyeOff}
                                variant="secondary"
                                isActive={isShown}
                                isDisabled={isShown && shownPartCount === 1}
                                onPress={() => onChange(xor(hiddenPartIds, [id]))}
                            />
                        </Row>
                    );
                })}
            </RowGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 8, paddingVertical: 6, backgroundColor: colors.surface },
    preview: { width: PREVIEW_SIZE_POINTS },
    name: { flex: 1 },
    isolateButton: {
        minWidth: layout.minTouchSize,
        minHeight: layout.minTouchSize,
        paddingHorizontal: 8,
        justifyContent: 'center',
    },
});
