import { observer } from 'mobx-react-lite';
import { memo, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { LungDiagram } from '../../../components/LungDiagram';
import { findNearestLobe } from '../../../domain/findNearestLobe';
import { LOBE_CODES, LUNG_METHODS } from '../../../domain/lungMethods';
import lungOutline from '../../../domain/lungOutline.json';
import { radius } from '../../../styles';
import { useScoring } from '../ScoringContext';
import { UNSCORED_MARK } from '../useLungTotalText';
import { useSelection } from '../useSelection';

// Without a floor, 1% of a lobe would have the colour of a normal one.
const MINIMUM_LESION_SEVERITY = 0.15;

const selectLobeValues = (editor) => editor.getScore('lung')?.lobes;

function describeLobe(value, { maximumLobeValue }) {
  if (value === undefined) {
    return { severity: null, label: UNSCORED_MARK };
  }
  const severity = value === 0 ? 0 : Math.max(value / maximumLobeValue, MINIMUM_LESION_SEVERITY);
  return { severity, label: String(value) };
}

/** The screen reader's element for a lobe: a circle inside it. Other taps go to the nearest lobe. */
const LobeTarget = memo(function LobeTarget({ lobeCode, value, scale, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { labelX, labelY, labelRadius } = lungOutline.lobes[lobeCode];
  const size = 2 * labelRadius * scale;
  return (
    <Pressable
      role="radio"
      testID="lobeTarget"
      aria-label={t(`domain.lobe.${lobeCode}`)}
      aria-checked={isSelected}
      aria-valuetext={value === undefined ? t('domain.notScored') : String(value)}
      onPress={() => onSelect(lobeCode)}
      style={[
        styles.target,
        {
          left: labelX * scale - size / 2,
          top: labelY * scale - size / 2,
          width: size,
          height: size,
        },
      ]}
    />
  );
});

const LobeDiagram = memo(function LobeDiagram({
  height,
  lobeValues,
  lungMethod,
  selectedLobeCode,
}) {
  const { editor } = useScoring();
  const touchedLobeCodeRef = useRef(null);
  const scale = height / lungOutline.height;
  const lobes = Object.fromEntries(
    LOBE_CODES.map((lobeCode) => [
      lobeCode,
      describeLobe(lobeValues?.[lobeCode], LUNG_METHODS[lungMethod]),
    ]),
  );

  // Read at the start: Android gives a release's location relative to the view then under the finger.
  function recordNearestLobe({ nativeEvent: { locationX, locationY } }) {
    touchedLobeCodeRef.current = findNearestLobe(locationX / scale, locationY / scale);
  }

  return (
    <View
      role="radiogroup"
      testID="lobeSelector"
      onStartShouldSetResponder={() => true}
      onResponderGrant={recordNearestLobe}
      onResponderRelease={() => editor.selectLobe(touchedLobeCodeRef.current)}
    >
      <View aria-hidden style={styles.diagram}>
        <LungDiagram
          lobes={lobes}
          height={height}
          selectedLobeCode={selectedLobeCode}
          labelSize={Math.max(26, 15 / scale)}
        />
      </View>
      {LOBE_CODES.map((lobeCode) => (
        <LobeTarget
          key={lobeCode}
          lobeCode={lobeCode}
          value={lobeValues?.[lobeCode]}
          scale={scale}
          isSelected={lobeCode === selectedLobeCode}
          onSelect={editor.selectLobe}
        />
      ))}
    </View>
  );
});

export const LobeSelector = observer(function LobeSelector({ height }) {
  const { selectedLobeCode, lungMethod } = useScoring().editor;
  // The diagram is the costliest part of a tap, so the button and the total are drawn before it.
  const lobeValues = useDeferredValue(useSelection(selectLobeValues));
  return (
    <LobeDiagram
      height={height}
      lobeValues={lobeValues}
      lungMethod={lungMethod}
      selectedLobeCode={selectedLobeCode}
    />
  );
});

const styles = StyleSheet.create({
  diagram: { pointerEvents: 'none' },
  target: { position: 'absolute', borderRadius: radius.pill },
});
