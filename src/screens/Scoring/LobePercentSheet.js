import { useTranslation } from 'react-i18next';
import fieldLimits from '../../domain/fieldLimits.json';
import { NumberPadSheet } from './NumberPadSheet';
import { useScoring } from './ScoringContext';

export function LobePercentSheet({ lobeCode, value, onClose }) {
  const { t } = useTranslation();
  const { editor } = useScoring();
  return (
    <NumberPadSheet
      title={t('scoring.lobePercent', { lobe: t(`domain.lobe.${lobeCode}`) })}
      initialValue={value ?? 0}
      limits={fieldLimits.LobeValue}
      onSubmit={(percent) => editor.setLobeValue(lobeCode, percent)}
      onClose={onClose}
    />
  );
}
