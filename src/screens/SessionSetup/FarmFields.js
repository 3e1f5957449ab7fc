import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import fieldLimits from '../../domain/fieldLimits.json';
import { NEW_FARM } from './loadSetup';

/** Chooses the session's farm, or names a new one in place. */
export function FarmFields({ control, farms, disabled }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'farmId',
    rules: { required: t('sessionSetup.farmRequired') },
  });
  const options = [
    ...(field.value === '' ? [{ value: '', label: t('sessionSetup.chooseFarm') }] : []),
    ...farms.map((farm) => ({ value: farm.id, label: farm.name })),
    { value: NEW_FARM, label: t('sessionSetup.newFarm') },
  ];
  return (
    <>
      {farms.length > 0 && (
        <SelectField
          label={t('domain.farm')}
          options={options}
          value={field.value}
          error={fieldState.error?.message}
          disabled={disabled}
          onChange={field.onChange}
        />
      )}
      {field.value === NEW_FARM && (
        <FormTextField
          control={control}
          name="farmName"
          label={t('sessionSetup.farmName')}
          hint={t('sessionSetup.farmNameHint')}
          limits={fieldLimits.FarmName}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
