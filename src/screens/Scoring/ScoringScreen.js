import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useWorkspace } from '../hooks/useWorkspace';
import { AdvanceBar } from './AdvanceBar';
import { OrganTabs } from './detail/OrganTabs';
import { LineView } from './line/LineView';
import { PigBar } from './PigBar';
import { ScoringAppBar } from './ScoringAppBar';
import { ScoringBanners } from './ScoringBanners';
import { ScoringContext } from './ScoringContext';

function useOpenScoring({ sessionId, pigId }) {
  const { scoringStore, platform } = useWorkspace();

  // A layout effect, so that the session scored before never shows for a frame.
  useLayoutEffect(() => {
    scoringStore.open({ sessionId, pigId });
  }, [scoringStore, sessionId, pigId]);

  useEffect(() => {
    platform.keepAwake.activate();
    return () => {
      platform.keepAwake.deactivate();
      scoringStore.close();
    };
  }, [platform, scoringStore]);
}

export const ScoringScreen = observer(function ScoringScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scoringStore, settingsStore } = useWorkspace();
  const { scoring, openError, writer } = scoringStore;
  const { discardDialog } = useDiscardGuard(writer.error !== null);
  useOpenScoring(route.params);

  if (!scoring) {
    const reload = () => scoringStore.open(route.params);
    const query = { data: scoring, error: openError, isLoading: scoring === undefined, reload };
    return (
      <Screen header={<AppBar title={t('scoring.title')} onBack={navigation.goBack} />}>
        <QueryContent query={query} />
        {discardDialog}
      </Screen>
    );
  }

  const isSinglePig = Boolean(route.params.pigId);
  const isLineMode = !isSinglePig && settingsStore.scoringView === 'line';
  const header = (
    <>
      <ScoringAppBar isSinglePig={isSinglePig} />
      <PigBar isSinglePig={isSinglePig} isLineMode={isLineMode} />
      <ScoringBanners />
    </>
  );
  return (
    <ScoringContext value={scoring}>
      <Screen isScrollable={false} header={header}>
        {isLineMode ? <LineView /> : <OrganTabs />}
        <AdvanceBar isSinglePig={isSinglePig} isLineMode={isLineMode} />
        {discardDialog}
      </Screen>
    </ScoringContext>
  );
});
