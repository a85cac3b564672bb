export { applyOpacity, headerGradient, logoColors, type ColorName, type Tone } from './colors';
export * from './metrics';
export * from './themes';
export * from './typography';
