import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { getToday } from '../../domain/calendarDate';
import fieldLimits from '../../domain/fieldLimits.json';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useWorkspace } from '../hooks/useWorkspace';
import { FarmFields } from './FarmFields';
import { saveSetup } from './saveSetup';
import { ScoringFields } from './ScoringFields';
import { SetupSummary } from './SetupSummary';

export function SetupForm({ header, farms, scoredOrgans, initialValues, sessionId, isNextBatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { control, formState, handleSubmit } = useForm({ defaultValues: initialValues });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);
  const [isCollapsed, setIsCollapsed] = useState(isNextBatch);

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

  const footer = (
    <>
      {saving.errorMessage && <Banner tone="danger" message={saving.errorMessage} />}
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
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="batchId"
          label={t('domain.batchId')}
          limits={fieldLimits.BatchId}
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.rowField}
        />
        {!isCollapsed && (
          <Controller
            control={control}
            name="date"
            render={({ field }) => (
              <DateField
                label={t('domain.date')}
                value={field.value}
                maximumDate={getToday()}
                onChange={field.onChange}
                style={styles.rowField}
              />
            )}
          />
        )}
      </View>
      {isCollapsed ? (
        <SetupSummary values={initialValues} onExpand={() => setIsCollapsed(false)} />
      ) : (
        <ScoringFields control={control} sessionId={sessionId} scoredOrgans={scoredOrgans} />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rowField: { flex: 1 },
});
