import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale) {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates a phone's text size setting, which react-native-web always reports as 1. */
export function applyFontScale(fontScale) {
  if (fontScale === 1) return;

  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  // A resize replaces the window's dimensions, and this listener runs before those of the app.
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
