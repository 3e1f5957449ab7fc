import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/SelectField';
import { AFFECTED_SEGMENTS, ILEITIS_GRADES } from '../../../domain/organs';
import { useScoring } from '../ScoringContext';
import { OrganPanel } from './OrganPanel';
import { ScaleGroup, ScaleRow } from './ScaleGroup';
import { ScoreButton } from './ScoreButton';
import { useHeightClass } from './useHeightClass';
import { useScaleNote } from './useScaleNote';

const THUMBNAIL_HEIGHTS = { compact: 76, regular: 128, tall: 260 };

// On a short screen two rows would crop the mucosa out of each picture.
const SINGLE_ROW = [ILEITIS_GRADES];
const TWO_ROWS = [ILEITIS_GRADES.slice(0, 2), ILEITIS_GRADES.slice(2)];

export const IntestinePanel = observer(function IntestinePanel() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const heightClass = useHeightClass();
  const score = editor.getScore('intestine');
  const isAffected = score?.ileitisGrade > 0;
  const title = t('domain.finding.ileitis');
  const selectGrade = useCallback(
    (ileitisGrade) => editor.changeScore('intestine', { ileitisGrade }),
    [editor],
  );

  const renderGrade = (grade) => (
    <ScoreButton
      key={grade}
      scale="ileitis"
      value={grade}
      groupName={title}
      label={String(grade)}
      caption={t(`scoring.ileitisGrade.${grade}`)}
      thumbnailHeight={THUMBNAIL_HEIGHTS[heightClass]}
      isSelected={score?.ileitisGrade === grade}
      disabled={editor.isLocked}
      onSelect={selectGrade}
    />
  );

  return (
    <OrganPanel organ="intestine">
      <ScaleGroup title={title} note={useScaleNote(t('scoring.ileitisNote'))}>
        {(heightClass === 'compact' ? SINGLE_ROW : TWO_ROWS).map((grades) => (
          <ScaleRow key={grades[0]}>{grades.map(renderGrade)}</ScaleRow>
        ))}
      </ScaleGroup>
      <SelectField
        label={t('scoring.segment')}
        options={(isAffected ? AFFECTED_SEGMENTS : ['none']).map((value) => ({
          value,
          label: t(`domain.segment.${value}`),
        }))}
        value={score?.segment ?? 'none'}
        disabled={editor.isLocked || !isAffected}
        onChange={(segment) => editor.changeScore('intestine', { segment })}
      />
    </OrganPanel>
  );
});
