import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { SelectField } from '../../components/SelectField';
import { listContextOptions, listLungMethodOptions } from '../../i18n/domainOptions';
import { LungMethodSummary } from './LungMethodAdvice';
import { OrganSelector } from './OrganSelector';

/** Context, organs and lung method. What already has scores (`scoredOrgans`) is locked. */
export function ScoringFields({ control, lastSession, scoredOrgans }) {
  const { t } = useTranslation();
  const { field: context } = useController({ control, name: 'context' });
  const { field: lungMethod } = useController({ control, name: 'lungMethod' });
  const { field: organs, fieldState: organsState } = useController({
    control,
    name: 'organs',
    rules: { required: t('sessionSetup.organRequired') },
  });
  const hasLungs = organs.value.includes('lung');
  const isMethodLocked = scoredOrgans.includes('lung');
  return (
    <>
      <SelectField
        label={t('domain.contextLabel')}
        options={listContextOptions(t)}
        value={context.value}
        onChange={context.onChange}
      />
      <Field
        label={t('sessionSetup.organs')}
        error={organsState.error?.message}
        hint={scoredOrgans.length > 0 ? t('sessionSetup.organsLocked') : undefined}
      >
        <OrganSelector
          selectedOrgans={organs.value}
          lockedOrgans={scoredOrgans}
          onChange={organs.onChange}
        />
      </Field>
      {hasLungs && (
        <SelectField
          label={t('domain.lungMethodLabel')}
          options={listLungMethodOptions(t)}
          value={lungMethod.value}
          hint={isMethodLocked ? t('sessionSetup.methodLocked') : undefined}
          disabled={isMethodLocked}
          onChange={lungMethod.onChange}
        />
      )}
      {hasLungs && !isMethodLocked && (
        <LungMethodSummary lungMethod={lungMethod.value} lastSession={lastSession} />
      )}
    </>
  );
}
