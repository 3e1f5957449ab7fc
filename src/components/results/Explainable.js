import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../styles';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A tap on `children` explains the statistical `term`. `label` is what `children` say. */
export function Explainable({ term, label, style, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('results.term.explain', { text: label })}
        onPress={() => setIsOpen(true)}
        style={[styles.target, style]}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={t(`results.term.${term}.title`)} onClose={() => setIsOpen(false)}>
          <Text>{t(`results.term.${term}.text`)}</Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
