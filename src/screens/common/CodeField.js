import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import fieldLimits from '../../domain/fieldLimits.json';

/** The field for a code that the server sent by e-mail. */
export function CodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      placeholder={t('account.reset.codePlaceholder')}
      limits={fieldLimits.Code}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
