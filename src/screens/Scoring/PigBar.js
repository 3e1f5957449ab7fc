import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { PhotoButton } from './PhotoButton';
import { PigNumberButton } from './PigNumberButton';
import { useScoring } from './ScoringContext';
import { ToolButton } from './ToolButton';

export const PigBar = observer(function PigBar({ isSinglePig, isLineMode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settingsStore } = useWorkspace();
  const { editor, cursor } = useScoring();

  function openReference() {
    const { activeOrgan: organ, lungMethod } = editor;
    navigation.navigate(ROUTES.Reference, { organ, lungMethod });
  }

  return (
    <View style={[styles.bar, isSinglePig && styles.singlePigBar]}>
      {!isSinglePig && (
        <IconButton
          icon="chevron-left"
          label={t('scoring.previousPig')}
          disabled={!cursor.hasPreviousPig || editor.isLocked}
          onPress={cursor.goToPreviousPig}
        />
      )}
      <PigNumberButton />
      <ToolButton
        icon="undo"
        label={t('scoring.undo')}
        disabled={!cursor.canUndo}
        onPress={cursor.undo}
      />
      <PhotoButton />
      <ToolButton icon="book-open-outline" label={t('scoring.reference')} onPress={openReference} />
      {!isSinglePig && (
        <ToolButton
          icon={isLineMode ? 'lungs' : 'view-grid-outline'}
          label={isLineMode ? t('scoring.detailView') : t('scoring.lineView')}
          onPress={() => settingsStore.setScoringView(isLineMode ? 'detail' : 'line')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,

    paddingRight: spacing.sm,
  },
  singlePigBar: { paddingLeft: spacing.lg },
});
