import { rgb } from 'd3-color';

function linearizeChannel(channel) {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color) {
  const { r, g, b } = rgb(color);
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

/** Returns the WCAG contrast ratio of two colours, from 1 to 21. */
export function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
