import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PLEURISY_GRADES } from '../../../domain/organs';
import { useScoring } from '../ScoringContext';
import { useSelection } from '../useSelection';
import { ScaleGroup, ScaleRow } from './ScaleGroup';
import { ScoreButton } from './ScoreButton';
import { useHeightClass } from './useHeightClass';

const THUMBNAIL_HEIGHTS = { regular: 40, tall: 104 };

const selectPleurisy = (editor) => editor.getScore('lung')?.pleurisy;

export const PleurisyScale = observer(function PleurisyScale() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const heightClass = useHeightClass();
  const pleurisy = useSelection(selectPleurisy);
  const title = t('domain.finding.pleurisy');
  const selectGrade = useCallback(
    (grade) => editor.changeScore('lung', { pleurisy: grade }),
    [editor],
  );
  return (
    <ScaleGroup
      title={title}
      note={pleurisy === undefined ? undefined : t(`scoring.pleurisyGrade.${pleurisy}`)}
    >
      <ScaleRow>
        {PLEURISY_GRADES.map((grade) => (
          <ScoreButton
            key={grade}
            scale="pleurisy"
            value={grade}
            groupName={title}
            label={String(grade)}
            thumbnailHeight={THUMBNAIL_HEIGHTS[heightClass]}
            isSelected={pleurisy === grade}
            disabled={editor.isLocked}
            onSelect={selectGrade}
          />
        ))}
      </ScaleRow>
    </ScaleGroup>
  );
});
