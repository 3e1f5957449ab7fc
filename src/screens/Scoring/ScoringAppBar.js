import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { getSessionTitle } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { useScoring } from './ScoringContext';

const FinishButton = memo(function FinishButton({ sessionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writer } = useWorkspace().scoringStore;

  async function finishScoring() {
    if (await writer.flush()) {
      navigation.popTo(ROUTES.SessionDetail, { sessionId });
    }
  }

  return (
    <Button
      isFixedLayout
      variant="secondary"
      size="small"
      label={t('scoring.finish')}
      onPress={finishScoring}
      style={styles.finishButton}
    />
  );
});

const SessionAppBar = memo(function SessionAppBar({ session, pigCount, isSaved, isSinglePig }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppBar
      title={getSessionTitle(session)}
      subtitle={isSaved ? t('scoring.savedCount', { count: pigCount }) : t('scoring.notSaved')}
      onBack={navigation.goBack}
      trailing={!isSinglePig && <FinishButton sessionId={session.id} />}
    />
  );
});

export const ScoringAppBar = observer(function ScoringAppBar({ isSinglePig }) {
  const { writer } = useWorkspace().scoringStore;
  const { editor } = useScoring();
  // The tapped score is drawn first, and the count a moment later.
  const pigCount = useDeferredValue(editor.pigCount);
  return (
    <SessionAppBar
      session={editor.session}
      pigCount={pigCount}
      isSaved={writer.error === null}
      isSinglePig={isSinglePig}
    />
  );
});

const styles = StyleSheet.create({
  finishButton: { marginRight: spacing.md },
});
