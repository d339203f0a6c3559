import Archive from 'lucide-react-native/icons/archive';
import Bomb from 'lucide-react-native/icons/bomb';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Bug from 'lucide-react-native/icons/bug';
import Castle from 'lucide-react-native/icons/castle';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Eraser from 'lucide-react-native/icons/eraser';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pointer from 'lucide-react-native/icons/pointer';
import Pyramid from 'lucide-react-native/icons/pyramid';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Skull from 'lucide-react-native/icons/skull';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Triangle from 'lucide-react-native/icons/triangle';

import type { IconSource } from '@/components/ui/Icon';
import { accentColors } from '@/components/ui/theme';
import type { RoofStyle, TrapKind } from '@/core/mod/structure/structureSchema';
import type { Tool } from '@/core/structure/tools';

export const TOOL_ICONS: Record<Tool, IconSource> = {
    select: Pointer,
    room: SquareDashed,
    wall: BrickWall,
    window: Grid2x2,
    door: DoorClosed,
    keyDoor: KeyRound,
    ladder: Rows3,
    trap: Flame,
    chest: Archive,
    erase: Eraser,
};

export const ROOF_ICONS: Record<RoofStyle, IconSource> = {
    gable: House,
    pyramid: Pyramid,
    battlements: Castle,
    flat: RectangleHorizontal,
};

export const TRAP_ICONS: Record<TrapKind, { icon: IconSource; iconColor: string }> = {
    spikes: { icon: Triangle, iconColor: accentColors.red },
    poison: { icon: FlaskConical, iconColor: accentColors.green },
    freeze: { icon: Snowflake, iconColor: accentColors.blue },
    ambush: { icon: Skull, iconColor: accentColors.purple },
    arrows: { icon: BowArrow, iconColor: accentColors.green },
    magma: { icon: Flame, iconColor: accentColors.orange },
    web: { icon: Bug, iconColor: accentColors.purple },
    tnt: { icon: Bomb, iconColor: accentColors.red },
};
