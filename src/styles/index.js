export { contentColumn, radius, sizes, spacing } from './metrics';
export { getSeverityColors } from './severity';
export { darkTheme, lightTheme } from './themes';
export { FIXED_LAYOUT_FONT_SCALE, fonts, fontWeights, typography } from './typography';
export { createStylesHook, ThemeContext, useTheme } from './useTheme';
export { useIsTextEnlarged } from './useIsTextEnlarged';
