export { toneColors, type ColorName, type Colors, type Tone } from './colors';
export * from './metrics';
export * from './typography';
export * from './useTheme';
