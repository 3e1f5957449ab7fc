import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';

/** The set-up that "Next batch" carries over. */
export function SetupSummary({ control, onExpand }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const values = useWatch({ control });
  const lines = [
    joinDetails([formatDate(values.date), t(`domain.context.${values.context}`)]),
    values.organs.map((organ) => t(`domain.organ.${organ}`)).join(', '),
    values.organs.includes('lung') && t(`domain.lungMethod.${values.lungMethod}`),
  ];
  return (
    <Card>
      <SectionHeading title={t('sessionSetup.sameSetup')} />
      <Text color="textSecondary">{lines.filter(Boolean).join('\n')}</Text>
      <Button
        variant="secondary"
        size="small"
        label={t('sessionSetup.changeSetup')}
        onPress={onExpand}
      />
    </Card>
  );
}
