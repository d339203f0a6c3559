import { createHistory, redoStep, undoStep, type UndoHistory } from '@/core/history/undoHistory';
import type { Model } from '@/core/model/modelSchema';
import { cloneBitmap, containsPoint, getPixel, type Bitmap, type Point } from '@/core/paint/bitmap';
import { getAlpha, setAlpha, type Color } from '@/core/paint/color';
import { recolorBitmap, type RecolorPreset } from '@/core/paint/recolor';

import { DEFAULT_PAINT_SETTINGS, isColorTool, type ColorTool, type PaintSettings } from './paintSettings';
import { listRegions, type Region } from './regions';
import { createSnapshot, recordSnapshot, restoreSnapshot, updateSnapshot, type Snapshot } from './snapshot';
import { createToolOperation, type ToolOperation } from './tools';

/** Immutable, and never replaced by a touch move. */
export type PaintState = {
    /** The pixels after the last finished step. */
    bitmap: Bitmap;
    history: UndoHistory<Snapshot>;
    settings: PaintSettings;
    /** The colours painted with, latest first. */
    recentColors: Color[];
};

/** `pixels`: `liveBitmap` changed. `state`: `getState()` changed. `commit`: its `bitmap` did, and must be saved. */
type PaintEvent = 'pixels' | 'state' | 'commit' | 'strokeStart' | 'strokeEnd';

type Stroke = { settings: PaintSettings; applyTool: ToolOperation; lastTexel: Point | null };

const MAX_RECENT_COLOR_COUNT = 8;

/** One texture while it is being painted. It lives outside React, so that a stroke causes no render. */
export class PaintDocument {
    /** The pixels on screen, including the stroke in progress. They change in place. */
    readonly liveBitmap: Bitmap;
    readonly regions: Region[];

    private readonly subscriptions = new Set<{ event: PaintEvent; listener: () => void }>();
    private state: PaintState;
    private stroke: Stroke | null = null;
    private lastColorTool: ColorTool = 'draw';
    private lastRecolor: { source: Bitmap; result: Snapshot } | null = null;

    constructor(
        bitmap: Bitmap,
        readonly model: Model | null,
        recentColors: Color[] = [],
    ) {
        this.liveBitmap = cloneBitmap(bitmap);
        this.regions = listRegions(bitmap, model);
        const history = createHistory(createSnapshot(bitmap));
        this.state = { bitmap, history, settings: DEFAULT_PAINT_SETTINGS, recentColors };
    }

    getState(): PaintState {
        return this.state;
    }

    /** Returns a function that removes the listener. */
    addListener(event: PaintEvent, listener: () => void): () => void {
        const subscription = { event, listener };
        this.subscriptions.add(subscription);
        return () => this.subscriptions.delete(subscription);
    }

    updateSettings(changes: Partial<PaintSettings>): void {
        if (changes.tool && isColorTool(changes.tool)) this.lastColorTool = changes.tool;
        this.updateState({ settings: { ...this.state.settings, ...changes } });
    }

    /** Also returns to the last tool that uses the colour. */
    selectColor(color: Color): void {
        this.updateSettings({ color, tool: this.lastColorTool });
    }

    /** Applies the tool at `texel`, starting a stroke if none is in progress. A texel on no face is ignored. */
    extendStroke(texel: Point): void {
        const stroke = this.stroke ?? this.startStroke();
        if (stroke.lastTexel?.x === texel.x && stroke.lastTexel.y === texel.y) return;
        const region = this.regions.find(({ rect }) => containsPoint(rect, texel));
        if (!region) return;

        stroke.lastTexel = texel;
        stroke.applyTool(texel, stroke.settings.isMirrored ? region : { rect: region.rect, mirrorRect: null });
        this.emitEvent('pixels');
    }

    /** Records the stroke in progress, if there is one, as one undo step. */
    finishStroke(): void {
        if (!this.stroke) return;
        const { settings, lastTexel } = this.stroke;
        if (settings.tool === 'pick' && lastTexel) this.pickColor(lastTexel);
        if (isColorTool(settings.tool)) this.addRecentColor(settings.color);
        this.commitLiveBitmap();
        this.clearStroke();
    }

    cancelStroke(): void {
        if (!this.stroke) return;
        this.liveBitmap.pixels.set(this.state.bitmap.pixels);
        this.emitEvent('pixels');
        this.clearStroke();
    }

    /** Replaces every pixel in one undo step. `bitmap` must have the document's size. */
    replaceBitmap(bitmap: Bitmap): void {
        this.finishStroke();
        this.liveBitmap.pixels.set(bitmap.pixels);
        this.commitLiveBitmap();
    }

    /** The pixels that a preset starts from. Consecutive presets share them, so trying several loses no contrast. */
    getRecolorSource(): Bitmap {
        const { bitmap, history } = this.state;
        return this.lastRecolor?.result === history.present ? this.lastRecolor.source : bitmap;
    }

    applyPreset(preset: RecolorPreset): void {
        const source = this.getRecolorSource();
        this.replaceBitmap(recolorBitmap(source, preset));
        this.lastRecolor = { source, result: this.state.history.present };
    }

    undoStep(): void {
        this.finishStroke();
        this.restoreHistory(undoStep(this.state.history));
    }

    redoStep(): void {
        this.finishStroke();
        this.restoreHistory(redoStep(this.state.history));
    }

    private startStroke(): Stroke {
        const { bitmap, settings } = this.state;
        const applyTool = createToolOperation({ source: bitmap, target: this.liveBitmap }, settings);
        this.stroke = { settings, applyTool, lastTexel: null };
        this.emitEvent('strokeStart');
        return this.stroke;
    }

    private clearStroke(): void {
        this.stroke = null;
        this.emitEvent('strokeEnd');
    }

    private pickColor(texel: Point): void {
        const color = getPixel(this.state.bitmap, texel);
        if (getAlpha(color) > 0) this.selectColor(setAlpha(color, 255));
    }

    private addRecentColor(color: Color): void {
        if (color === this.state.recentColors.at(0)) return;
        const otherColors = this.state.recentColors.filter((recentColor) => recentColor !== color);
        this.updateState({ recentColors: [color, ...otherColors].slice(0, MAX_RECENT_COLOR_COUNT) });
    }

    private commitLiveBitmap(): void {
        const { history, bitmap } = this.state;
        const snapshot = updateSnapshot(history.present, bitmap, this.liveBitmap);
        if (snapshot) this.commitHistory(recordSnapshot(history, snapshot));
    }

    private restoreHistory(history: UndoHistory<Snapshot>): void {
        if (history.present === this.state.history.present) return;
        restoreSnapshot(history.present, this.liveBitmap);
        this.commitHistory(history);
    }

    private commitHistory(history: UndoHistory<Snapshot>): void {
        this.updateState({ history, bitmap: cloneBitmap(this.liveBitmap) });
        this.emitEvent('pixels');
        this.emitEvent('commit');
    }

    private updateState(changes: Partial<PaintState>): void {
        this.state = { ...this.state, ...changes };
        this.emitEvent('state');
    }

    private emitEvent(emittedEvent: PaintEvent): void {
        this.subscriptions.forEach(({ event, listener }) => {
            if (event === emittedEvent) listener();
        });
    }
}
