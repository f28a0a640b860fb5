export { drawerSpring, durations, pressedScale } from './motion';
export { gradients, type ColorName, type Gradient, type Theme, type Tone } from './palette';
export { layout, opacities, radii, spacing } from './tokens';
export { fontAssets, LIMITED_FONT_SCALE, typography, type TextVariant } from './typography';
export { useTheme } from './useTheme';
