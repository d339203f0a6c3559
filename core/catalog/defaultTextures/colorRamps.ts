// Partial sprite legends. Each ramp lists its highlight, midtone, shadow and outline, in that order.
// No character occurs in two ramps, so a legend can combine any of them.

export const RED = { Q: '#FF8F85', R: '#E8403F', r: '#A82238', 1: '#54101E' };
export const FIRE = { E: '#FFF0A8', F: '#FFAE2E', f: '#F0562A', 2: '#5C1A10' };
export const GOLD = { Z: '#FFEE94', Y: '#F7C336', y: '#C0841A', 3: '#553410' };
export const GREEN = { L: '#C2F78A', G: '#5FCE4E', g: '#2C9147', 4: '#12452A' };
export const ICE = { H: '#D6F6FF', I: '#6FD0F5', i: '#3593D6', 5: '#153A63' };
export const BLUE = { A: '#8DB6FF', B: '#3F74F0', b: '#2A48B5', 6: '#16225E' };
export const PURPLE = { U: '#E6CCFF', V: '#AE74F7', v: '#7842D1', 7: '#341A66' };
export const PINK = { O: '#FFCCE4', P: '#FF82B8', p: '#D64A90', 8: '#611A47' };
export const WOOD = { X: '#C8904F', W: '#94592C', w: '#693A1F', 9: '#38200F' };
export const STEEL = { T: '#EEF3FA', S: '#AEB9CE', s: '#717D9B', 0: '#2E354D' };
export const OBSIDIAN = { J: '#82789F', K: '#564D73', k: '#3B3454', '#': '#241E38' };
export const BONE = { M: '#FFF9E8', N: '#E3D3AE', n: '#B39C78', '%': '#54432F' };
export const BREAD = { C: '#FFD98C', D: '#EDA444', d: '#C4742A', '&': '#572C12' };

export const MONOCHROME = { '*': '#FFFFFF', '@': '#1E1A26' };
