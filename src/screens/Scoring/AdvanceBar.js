import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { contentColumn, spacing } from '../../styles';
import { NotScoredSheet } from './line/NotScoredSheet';
import { useScoring } from './ScoringContext';

const FillNormalButton = observer(function FillNormalButton() {
  const { t } = useTranslation();
  const { editor, cursor } = useScoring();
  const isUntouched = useDeferredValue(editor.isUntouched);
  return (
    <Button
      size="large"
      icon="check-all"
      label={isUntouched ? t('scoring.allNormalNext') : t('scoring.restNormalNext')}
      disabled={editor.isLocked}
      onPress={cursor.fillNormalAndAdvance}
      style={styles.mainButton}
    />
  );
});

export const AdvanceBar = observer(function AdvanceBar({ isSinglePig, isLineMode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor, cursor } = useScoring();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isSinglePig) {
    return (
      <View style={styles.bar}>
        <Button
          size="large"
          label={t('common.done')}
          onPress={navigation.goBack}
          style={styles.mainButton}
        />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        size="large"
        label={isLineMode ? t('domain.notScored') : t('scoring.nextPig')}
        disabled={editor.isLocked}
        onPress={isLineMode ? () => setIsSheetOpen(true) : cursor.goToNextPig}
        style={styles.sideButton}
      />
      <FillNormalButton />
      {isSheetOpen && <NotScoredSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: 6,
  },
  sideButton: { flex: 2 },
  mainButton: { flex: 3 },
});
