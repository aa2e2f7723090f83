import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Colors } from '../../theme';

/** Shapes on a 160×120 canvas. They inherit their outline from `Illustration`. */
export const drawings = {
  products: (colors) => (
    <>
      <Path
        d="M40 36v-8a6 6 0 0 1 6-6h8M106 22h8a6 6 0 0 1 6 6v8M120 84v8a6 6 0 0 1-6 6h-8M54 98h-8a6 6 0 0 1-6-6v-8"
        stroke={colors.accent}
      />
      <Path d="M80 32l25 13v30L80 88 55 75V45z" fill={colors.surface} />
      <Path d="M80 58l25-13v30L80 88z" fill={colors.primary} fillOpacity={0.18} />
      <Path d="M55 45l25 13M67 39l26 13v10M62 68l8 4" />
    </>
  ),
  cart: (colors) => (
    <>
      <Rect x={62} y={24} width={20} height={30} rx={4} fill={colors.surface} />
      <Circle cx={97} cy={42} r={11} fill={colors.accentTint} stroke={colors.accent} />
      <Path d="M50 46h70l-8 30a6 6 0 0 1-6 4H63a6 6 0 0 1-6-5z" fill={colors.surface} />
      <Path d="M36 34h11l3 12M72 57v12M85 57v12M98 57v12" />
      <Circle cx={67} cy={93} r={5.5} fill={colors.surface} />
      <Circle cx={102} cy={93} r={5.5} fill={colors.surface} />
    </>
  ),
  receipt: (colors) => (
    <>
      <Path
        d="M52 26a6 6 0 0 1 6-6h44a6 6 0 0 1 6 6v72l-9-6-10 6-9-6-9 6-10-6-9 6z"
        fill={colors.surface}
      />
      <Path d="M63 36h22M63 48h34M63 58h34" strokeOpacity={0.45} />
      <Path d="M63 76h10" />
      <Path d="M85 76h12" stroke={colors.accent} strokeWidth={5} />
    </>
  ),
  tax: (colors) => (
    <>
      <Path
        d="M46 30a6 6 0 0 1 6-6h27a8 8 0 0 1 6 2l32 32a6 6 0 0 1 0 9L89 95a6 6 0 0 1-9 0L48 63a8 8 0 0 1-2-6z"
        fill={colors.surface}
      />
      <Circle cx={60} cy={38} r={3.5} />
      <Path d="M92 51L73 72" stroke={colors.accent} />
      <Circle cx={75} cy={54} r={4} stroke={colors.accent} />
      <Circle cx={90} cy={69} r={4} stroke={colors.accent} />
    </>
  ),
  terminal: (colors) => (
    <>
      <Rect x={54} y={20} width={46} height={78} rx={9} fill={colors.surface} />
      <Rect x={62} y={29} width={30} height={22} rx={4} fill={colors.primary} fillOpacity={0.18} />
      <Path
        d="M65 64h1M76.5 64h1M88 64h1M65 75h1M76.5 75h1M88 75h1M65 86h1M76.5 86h1"
        strokeWidth={5}
      />
      <Path d="M88 86h1" stroke={colors.accent} strokeWidth={5} />
      <Path d="M109 36a12 12 0 0 1 0 14M117 30a22 22 0 0 1 0 26" stroke={colors.accent} />
    </>
  ),
  search: (colors) => (
    <>
      <Path d="M94 74l20 20" strokeWidth={7} />
      <Circle cx={75} cy={54} r={27} fill={colors.surface} />
      <Path d="M67 46l16 16M83 46L67 62" stroke={colors.accent} />
    </>
  ),
  camera: (colors) => (
    <>
      <Path
        d="M42 48a8 8 0 0 1 8-8h12l7-10h22l7 10h12a8 8 0 0 1 8 8v36a8 8 0 0 1-8 8H50a8 8 0 0 1-8-8z"
        fill={colors.surface}
      />
      <Circle cx={80} cy={65} r={17} fill={colors.primary} fillOpacity={0.18} />
      <Circle cx={80} cy={65} r={7} fill={colors.accent} stroke="none" />
      <Path d="M106 51h1" strokeWidth={5} />
    </>
  ),
  snaps: (colors) => (
    <>
      <Path d="M74 28l9 24 24 9-24 9-9 24-9-24-24-9 24-9z" fill={colors.surface} />
      <Path
        d="M107 24l3 9 9 3-9 3-3 9-3-9-9-3 9-3z"
        fill={colors.accentTint}
        stroke={colors.accent}
      />
      <Path d="M106 80v12M100 86h12" stroke={colors.accent} />
    </>
  ),
  spreadsheet: (colors) => (
    <>
      <Path
        d="M50 26a6 6 0 0 1 6-6h34l20 20v52a6 6 0 0 1-6 6H56a6 6 0 0 1-6-6z"
        fill={colors.surface}
      />
      <Path d="M90 20v20h20" />
      <Rect
        x={61}
        y={52}
        width={38}
        height={34}
        rx={3}
        fill={colors.accentTint}
        stroke={colors.accent}
      />
      <Path d="M61 63h38M61 75h38M75 52v34" stroke={colors.accent} />
    </>
  ),
  offline: (colors) => (
    <>
      <Path d="M58 86a17 17 0 0 1-2-34 25 25 0 0 1 48-2 18 18 0 0 1-1 36z" fill={colors.surface} />
      <Path d="M72 56l16 16M88 56L72 72" stroke={colors.accent} />
    </>
  ),
  error: (colors) => (
    <>
      <Path
        d="M74 28a7 7 0 0 1 12 0l31 55a7 7 0 0 1-6 10H49a7 7 0 0 1-6-10z"
        fill={colors.surface}
      />
      <Path d="M80 48v20M80 79v1" stroke={colors.accent} strokeWidth={5} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;
