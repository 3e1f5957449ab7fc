import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { countPigs } from '../../domain/sessions';
import { useFormatters } from '../../i18n/formatters';
import { useAsyncAction } from '../hooks/useAsyncAction';

function Caption({ children }) {
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {children}
    </Text>
  );
}

export const ExportFooter = observer(function ExportFooter({ store, sessions }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const exportAction = useAsyncAction(() => store.exportSessions(sessions));

  if (store.progressPercent !== null) {
    const progress = store.progressPercent / 100;
    return (
      <>
        <Caption>{t('export.progress', { percent: formatPercent(progress) })}</Caption>
        <ProgressBar progress={progress} label={t('export.title')} />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => store.cancelExport()}
        />
      </>
    );
  }

  const hasSelection = sessions.length > 0;
  return (
    <>
      {exportAction.error && <Banner isFixedLayout tone="danger" message={t('export.failed')} />}
      <Caption>
        {hasSelection
          ? `${t('domain.pigCount', { count: countPigs(sessions) })} · ${t(`export.format.${store.format}.name`)}`
          : t('export.nothingSelected')}
      </Caption>
      <Button
        icon="tray-arrow-up"
        label={
          hasSelection ? t('export.start', { count: sessions.length }) : t('export.startEmpty')
        }
        disabled={!hasSelection}
        isLoading={exportAction.isRunning}
        onPress={exportAction.run}
      />
    </>
  );
});
