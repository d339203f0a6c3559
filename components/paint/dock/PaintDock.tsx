import Columns from 'lucide-react-native/icons/columns-2';
import Eraser from 'lucide-react-native/icons/eraser';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/shell/ActionBar';
import { DockButton } from '@/components/ui/DockButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { ToolPicker } from '@/components/ui/ToolPicker';
import type { Bitmap } from '@/core/paint/bitmap';
import { PAINT_TOOLS, type PaintTool } from '@/core/paint/editor/paintSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { BrushOptions } from './BrushOptions';
import { PalettePanel } from './PalettePanel';
import { ShadePanel } from './ShadePanel';
import { StampPanel } from './StampPanel';
import { ColorSheet } from '../sheets/ColorSheet';
import { PresetSheet } from '../sheets/PresetSheet';
import { StampSheet } from '../sheets/StampSheet';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

type PaintDockProps = PaintDocumentProps & { defaultBitmap: Bitmap; allowsPartialAlpha: boolean };

const TOOL_ICONS = { draw: Pencil, fill: PaintBucket, pick: Pipette, erase: Eraser, shade: SunMoon, stamp: Stamp };

export const PaintDock = memo(function PaintDock({ paintDocument, defaultBitmap, allowsPartialAlpha }: PaintDockProps) {
    const translate = useTranslate();
    const settings = usePaintState(paintDocument, (state) => state.settings);
    const [openSheet, setOpenSheet] = useState<'colors' | 'stamps' | 'presets' | null>(null);
    const panelRowCount = useWindowSizeClass().isShort ? 1 : 2;

    const closeSheet = () => setOpenSheet(null);

    function selectTool(tool: PaintTool): void {
        paintDocument.updateSettings({ tool });
        if (tool === 'stamp') setOpenSheet('stamps');
    }

    function renderPanel() {
        if (settings.tool === 'shade') return <ShadePanel paintDocument={paintDocument} rowCount={panelRowCount} />;
        if (settings.tool === 'stamp') {
            return (
                <StampPanel
                    stampId={settings.stampId}
                    rowCount={panelRowCount}
                    onPress={() => setOpenSheet('stamps')}
                />
            );
        }
        return (
            <PalettePanel
                paintDocument={paintDocument}
                rowCount={panelRowCount}
                onOpenSheet={() => setOpenSheet('colors')}
            />
        );
    }

    return (
        <>
            <ActionBar>
                <View style={styles.rows}>
                    <ToolPicker
                        label={translate('paint.tool.label')}
                        tools={PAINT_TOOLS.map((tool) => ({
                            value: tool,
                            label: translate(`paint.tool.${tool}`),
                            icon: TOOL_ICONS[tool],
                        }))}
                        columnCount={PAINT_TOOLS.length}
                        value={settings.tool}
                        onSelect={selectTool}
                    />
                    <Row gap={4}>
                        <BrushOptions paintDocument={paintDocument} />
                        <DockButton
                            label={translate('paint.mirror')}
                            icon={Columns}
                            isActive={settings.isMirrored}
                            onPress={() => paintDocument.updateSettings({ isMirrored: !settings.isMirrored })}
                        />
                        <DockButton
                            label={translate('paint.presets.title')}
                            icon={Sparkles}
                            onPress={() => setOpenSheet('presets')}
                        />
                    </Row>
                    {/* The height is fixed, so that changing the tool never moves the canvas. */}
                    <View style={{ height: panelRowCount * layout.minTouchSize }}>{renderPanel()}</View>
                </View>
            </ActionBar>
            {openSheet === 'colors' && (
                <ColorSheet
                    paintDocument={paintDocument}
                    allowsPartialAlpha={allowsPartialAlpha}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'stamps' && <StampSheet paintDocument={paintDocument} onClose={closeSheet} />}
            {openSheet === 'presets' && (
                <PresetSheet paintDocument={paintDocument} defaultBitmap={defaultBitmap} onClose={closeSheet} />
            )}
        </>
    );
});

const styles = StyleSheet.create({
    rows: { flex: 1, gap: 6 },
});
