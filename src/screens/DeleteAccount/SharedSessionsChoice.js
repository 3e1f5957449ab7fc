import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Field } from '../../components/Field';
import { SectionHeading } from '../../components/SectionHeading';

/** Neither option is preselected, because both affect other people's records. */
export function SharedSessionsChoice({ control, sessionCount }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'anonymizeSharedSessions',
    rules: {
      validate: (value) =>
        typeof value === 'boolean' || t('errors.codes.shared_sessions_choice_required'),
    },
  });
  return (
    <Card>
      <SectionHeading title={t('account.delete.sharedSessionsTitle', { count: sessionCount })} />
      <Field error={fieldState.error?.message}>
        <ChoiceRow
          role="radio"
          title={t('account.delete.keepSessions')}
          subtitle={t('account.delete.keepSessionsHint')}
          isChecked={field.value === true}
          onPress={() => field.onChange(true)}
        />
        <ChoiceRow
          role="radio"
          title={t('account.delete.deleteSessions')}
          subtitle={t('account.delete.deleteSessionsHint')}
          isChecked={field.value === false}
          onPress={() => field.onChange(false)}
        />
      </Field>
    </Card>
  );
}
