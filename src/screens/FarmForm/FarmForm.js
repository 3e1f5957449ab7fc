import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField, getNextKeyProps } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import fieldLimits from '../../domain/fieldLimits.json';
import { isSameName, normalizeLine, normalizeOptionalText } from '../../domain/text';
import { ROUTES } from '../../navigation/routes';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useWorkspace } from '../hooks/useWorkspace';

function toFormValues(farm) {
  return { name: farm?.name ?? '', location: farm?.location ?? '', notes: farm?.notes ?? '' };
}

function toFarmFields({ name, location, notes }) {
  return {
    name: normalizeLine(name),
    location: normalizeLine(location) || null,
    notes: normalizeOptionalText(notes),
  };
}

/** Creates a farm when `farm` is undefined. */
export function FarmForm({ farm, otherFarms, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farmRepository } = useWorkspace();
  const [defaultValues] = useState(() => toFormValues(farm));
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues });
  const { disableGuard, discardDialog } = useDiscardGuard(formState.isDirty);

  async function createFarm(values) {
    const farmId = await farmRepository.createFarm(toFarmFields(values));
    disableGuard();
    navigation.replace(ROUTES.FarmDetail, { farmId });
  }

  // A field that the user left alone keeps any edit that synced while the form was open.
  async function updateFarm(values) {
    const changes = Object.entries(toFarmFields(values)).filter(
      ([name]) => values[name] !== defaultValues[name],
    );
    if (changes.length > 0) await farmRepository.updateFarm(farm.id, Object.fromEntries(changes));
    disableGuard();
    navigation.goBack();
  }

  // Pickers and reports show only the name, so two farms must not share one.
  function validateName(name) {
    const isTaken = otherFarms.some((other) => isSameName(other.name, name));
    return isTaken && name !== defaultValues.name ? t('farms.form.nameTaken') : undefined;
  }

  const save = useAsyncAction(farm ? updateFarm : createFarm);

  const footer = (
    <>
      <ErrorBanner message={save.errorMessage} />
      <Button
        label={farm ? t('common.save') : t('farms.form.create')}
        isLoading={save.isRunning}
        onPress={() => handleSubmit(save.run)()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('sessionSetup.farmName')}
        limits={fieldLimits.FarmName}
        validate={validateName}
        autoCapitalize="words"
        {...getNextKeyProps(setFocus, 'location')}
      />
      <FormTextField
        control={control}
        name="location"
        label={t('farms.form.location')}
        hint={t('farms.form.locationHint')}
        limits={fieldLimits.FarmLocation}
        autoCapitalize="words"
        {...getNextKeyProps(setFocus, 'notes')}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('farms.notes')}
        hint={t('farms.form.notesHint')}
        limits={fieldLimits.Notes}
      />
      {discardDialog}
    </Screen>
  );
}
