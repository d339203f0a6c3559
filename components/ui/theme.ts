export const colors = {
    background: '#121212',
    surface: '#1C1C1C',
    surfaceRaised: '#272727',
    control: '#333333',
    controlSelected: '#4A4A4A',
    border: '#3D3D3D',
    /** Behind controls that float over art. */
    overlay: '#0A0E1AB8',
    text: '#FFFFFF',
    textMuted: '#A4A4A4',
    textOnTint: '#C9D6F5',
    primary: '#3568F0',
    primaryTint: '#1D2B4D',
    primaryGlow: '#34539A',
    link: '#93C0FF',
    play: '#4ADE80',
    onPlay: '#06220F',
    success: '#6EE7A0',
    successTint: '#183729',
    danger: '#FFB4B4',
    dangerTint: '#3A1D1D',
    dangerFill: '#C62F3B',
    warning: '#FFC53D',
    warningTint: '#3A2F12',
    cardGlow: '#31343C',
    mechanicTint: '#3A1020',
    mechanicGlow: '#8A2742',
} as const;

/** The colours that tell neighbouring sliders and icons apart. */
export const accentColors = {
    red: '#FF4D5E',
    orange: '#FFB02E',
    green: '#4ADE80',
    blue: '#6CCFF6',
    purple: '#C08BFF',
} as const;

/** The floor plan of a structure. */
export const planColors = {
    backdrop: '#0B0C0E',
    ground: '#1A1C20',
    gridLine: '#FFFFFF14',
    rooms: ['#24452F', '#4A2238', '#2A3254', '#4A3B1C', '#1C4449', '#3B2858'],
    wall: '#8E93A0',
    wallHighlight: '#A9AEBB',
    wallShadow: '#6B707E',
    window: '#9FE3FF',
    door: '#A9672F',
    ladder: '#E5B67F',
    trap: '#FF7F50',
    chest: '#FFC53D',
    lowerWall: '#FFFFFF21',
    lowerLadder: '#FFFFFF66',
    drawPreview: '#93C0FFB3',
    erasePreview: '#FF4D5E99',
} as const;

export const radii = { small: 8, medium: 12, large: 16, sheet: 24, pill: 999 } as const;

export const layout = {
    /** The gap between the screen's edge and bars or cards. */
    screenInset: 8,
    minTouchSize: 44,
    headerHeight: 52,
    tabBarHeight: 60,
    /** Content is centred in a column of this width on a tablet. */
    maxContentWidth: 720,
} as const;

export const ICON_STROKE_WIDTH = 2.2;
export const TRANSITION_DURATION_MS = 240;
export const MAX_FONT_SCALE = 1.3;
export const DISPLAY_FONT_FAMILY = 'DelaGothicOne';

/** Marks the field that Check sent the user to. */
export const highlightOutline = { outlineWidth: 3, outlineStyle: 'solid', outlineColor: colors.warning } as const;
