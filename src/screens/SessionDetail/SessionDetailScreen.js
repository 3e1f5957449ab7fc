import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getSessionTitle } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../styles';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { loadSessionDetail } from './loadSessionDetail';
import { NoPigsState } from './NoPigsState';
import { OutputButtons } from './OutputButtons';
import { PhotosTab } from './PhotosTab';
import { PigsTab } from './PigsTab';
import { SessionMenu } from './SessionMenu';
import { SessionStatus } from './SessionStatus';
import { SummaryTab } from './SummaryTab';

const TABS = { summary: SummaryTab, pigs: PigsTab, photos: PhotosTab };

function DetailHeader({ detail: { session, photos }, tab, onSelectTab, onBack }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const facts = [formatDate(session.date), t(`domain.context.${session.context}`)];
  const sizes = { pigs: session.pigCount, photos: photos.length };
  const options = Object.keys(TABS).map((value) => ({
    value,
    label: t(`results.detail.tabs.${value}`, { size: sizes[value] }),
  }));
  return (
    <>
      <AppBar
        title={getSessionTitle(session)}
        subtitle={joinDetails(facts)}
        onBack={onBack}
        trailing={session.isFarmAccessible && <SessionMenu session={session} />}
      />
      {session.pigCount > 0 && (
        <SegmentedControl
          options={options}
          value={tab}
          onChange={onSelectTab}
          style={styles.tabs}
        />
      )}
    </>
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [tab, setTab] = useState('summary');
  const query = useLiveQuery(
    useCallback(() => loadSessionDetail(workspace, sessionId), [workspace, sessionId]),
  );

  const header = query.data ? (
    <DetailHeader detail={query.data} tab={tab} onSelectTab={setTab} onBack={navigation.goBack} />
  ) : (
    <AppBar title={t('results.detail.title')} onBack={navigation.goBack} />
  );
  const footer = query.data && <OutputButtons session={query.data.session} />;

  function renderTab(detail) {
    const Tab = detail.session.pigCount === 0 ? NoPigsState : TABS[tab];
    const status = <SessionStatus session={detail.session} duplicates={detail.duplicates} />;
    return <Tab {...detail} status={status} onSelectTab={setTab} />;
  }

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryContent query={query}>{renderTab}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
