import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import { useSyncExternalStore } from 'react';
import { createEmitter } from '../../standIns/emitter';

function scaleTextProps(props, fontScale) {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates a phone's text size setting, which react-native-web always reports as 1.
 * Returns a function that changes the setting while the app runs.
 */
export function emulateFontScale(initialFontScale) {
  const changes = createEmitter();
  let fontScale = initialFontScale;

  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = function ScaledText(props, ref) {
      const currentFontScale = useSyncExternalStore(changes.subscribe, () => fontScale);
      return render(scaleTextProps(props, currentFontScale), ref);
    };
  }

  // A resize replaces the window's dimensions, and this listener runs before those of the app.
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);

  return function setFontScale(newFontScale) {
    if (newFontScale === fontScale) return;
    fontScale = newFontScale;
    changes.emit();
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
