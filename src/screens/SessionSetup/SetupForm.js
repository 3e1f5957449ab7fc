import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { getToday } from '../../domain/calendarDate';
import fieldLimits from '../../domain/fieldLimits.json';
import { ROUTES } from '../../navigation/routes';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useWorkspace } from '../hooks/useWorkspace';
import { FarmFields } from './FarmFields';
import { LungMethodWarning } from './LungMethodAdvice';
import { saveSetup } from './saveSetup';
import { ScoringFields } from './ScoringFields';
import { SetupSummary } from './SetupSummary';
import { useLastLungSession } from './useLastLungSession';

export function SetupForm({ header, farms, scoredOrgans, initialValues, sessionId, isNextBatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { control, formState, handleSubmit } = useForm({ defaultValues: initialValues });
  const { field: date } = useController({ control, name: 'date' });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);
  const [isCollapsed, setIsCollapsed] = useState(isNextBatch);
  const lastSession = useLastLungSession({ control, sessionId });

  const saving = useAsyncAction(async (values) => {
    const savedSessionId = await saveSetup(workspace, sessionId, values);
    disableGuard();
    if (sessionId) {
      navigation.goBack();
    } else {
      const scoringRoute = { name: ROUTES.Scoring, params: { sessionId: savedSessionId } };
      navigation.reset({ routes: [navigation.getState().routes[0], scoringRoute] });
    }
  });

  // The warning is in the footer because the method's field may be collapsed or out of view.
  const footer = (
    <>
      {lastSession && !scoredOrgans.includes('lung') && (
        <LungMethodWarning control={control} lastSession={lastSession} />
      )}
      <ErrorBanner message={saving.errorMessage} />
      <Button
        label={sessionId ? t('common.save') : t('sessionSetup.startScoring')}
        isLoading={saving.isRunning}
        onPress={handleSubmit(saving.run)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FarmFields control={control} farms={farms} disabled={Boolean(sessionId)} />
      <FieldRow>
        <FormTextField
          control={control}
          name="batchId"
          label={t('domain.batchId')}
          limits={fieldLimits.BatchId}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {!isCollapsed && (
          <DateField
            label={t('domain.date')}
            value={date.value}
            maximumDate={getToday()}
            onChange={date.onChange}
          />
        )}
      </FieldRow>
      {isCollapsed ? (
        <SetupSummary control={control} onExpand={() => setIsCollapsed(false)} />
      ) : (
        <ScoringFields control={control} lastSession={lastSession} scoredOrgans={scoredOrgans} />
      )}
      {discardDialog}
    </Screen>
  );
}
