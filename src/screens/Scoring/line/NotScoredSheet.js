import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { sizes, spacing } from '../../../styles';
import { useScoring } from '../ScoringContext';

const ROW_STYLE = { minHeight: sizes.advanceButton, paddingHorizontal: spacing.lg };

/** Marks an organ or the whole pig as missed. Each choice closes the sheet, to save a tap. */
export const NotScoredSheet = observer(function NotScoredSheet({ onClose }) {
  const { t } = useTranslation();
  const { editor, cursor } = useScoring();
  const { organs } = editor.session;

  const closeAfter = (action) => () => {
    action();
    onClose();
  };

  const footer = (
    <Button
      size="large"
      icon="debug-step-over"
      label={t('scoring.skipPig')}
      onPress={closeAfter(cursor.skipPig)}
    />
  );
  return (
    <Sheet title={t('scoring.notScoredTitle')} onClose={onClose} footer={footer}>
      <RowGroup>
        {organs.map((organ) => (
          <ChoiceRow
            key={organ}
            title={t(`domain.organ.${organ}`)}
            isChecked={editor.skippedOrgans.includes(organ)}
            onPress={closeAfter(() => editor.toggleSkipped(organ))}
            style={ROW_STYLE}
          />
        ))}
        {organs.includes('lung') && (
          <ChoiceRow
            title={t('domain.lobesNotAssessable')}
            subtitle={t('scoring.notAssessableHint')}
            isChecked={editor.getScore('lung')?.lobes === null}
            onPress={closeAfter(editor.toggleLobesAssessable)}
            style={ROW_STYLE}
          />
        )}
      </RowGroup>
    </Sheet>
  );
});
