import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { isSessionEditable } from '../../domain/sessions';
import { ConclusionEditor } from './ConclusionEditor';

export function ConclusionCard({ session }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { conclusion, isFarmAccessible } = session;
  const isEditable = isSessionEditable(session);
  if (!conclusion && !isFarmAccessible && !isEditing) {
    return null;
  }
  return (
    <Card>
      <SectionHeading title={t('results.conclusion.title')} />
      {conclusion ? (
        <Text selectable>{conclusion}</Text>
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {isEditable ? t('results.conclusion.empty') : t('results.conclusion.emptyCompleted')}
        </Text>
      )}
      {isEditable && (
        <Button
          variant="secondary"
          size="small"
          icon="pencil-outline"
          label={conclusion ? t('results.conclusion.edit') : t('results.conclusion.write')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <ConclusionEditor session={session} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
