import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import fieldLimits from '../../domain/fieldLimits.json';
import { sizes, spacing } from '../../styles';
import { NumberPadSheet } from './NumberPadSheet';
import { useScoring } from './ScoringContext';

// Longer numbers need smaller type, and the pencil's room, to fit beside the tools on a narrow screen.
const LARGEST_SHORT_NUMBER = 99;
const LARGEST_MEDIUM_NUMBER = 999;

export const PigNumberButton = observer(function PigNumberButton() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const { pigNo, isLocked } = editor;
  const [isEditing, setIsEditing] = useState(false);
  useAnnouncement(t('domain.pig', { pigNo }));
  return (
    <>
      <Touchable
        aria-label={t('scoring.editPigNumber', { pigNo })}
        disabled={isLocked}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <View style={styles.row}>
          <Text
            variant={pigNo > LARGEST_SHORT_NUMBER ? 'label' : 'heading'}
            maxFontSizeMultiplier={1}
          >
            {t('scoring.pig')}
          </Text>
          <Text
            variant={pigNo > LARGEST_MEDIUM_NUMBER ? 'figureSmall' : 'figure'}
            maxFontSizeMultiplier={1}
          >
            {pigNo}
          </Text>
          {!isLocked && pigNo <= LARGEST_SHORT_NUMBER && <Icon name="pencil-outline" size={15} />}
        </View>
      </Touchable>
      {isEditing && (
        <NumberPadSheet
          title={t('scoring.pigNumber')}
          initialValue={pigNo}
          limits={fieldLimits.PigNumber}
          validate={(number) =>
            editor.isNumberTaken(number) ? t('scoring.pigNumberUsed') : undefined
          }
          onSubmit={editor.setPigNumber}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
