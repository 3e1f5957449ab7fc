import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LUNG_METHODS } from '../../../domain/lungMethods';
import { useFormatters } from '../../../i18n/formatters';
import { useScoring } from '../ScoringContext';
import { ScaleGroup, ScaleRow } from './ScaleGroup';
import { ScoreButton } from './ScoreButton';
import { useIsCompactHeight } from './useIsCompactHeight';
import { useScaleNote } from './useScaleNote';

function describeBand({ t, formatPercent, options, index }) {
  if (index === 0) {
    return t('scoring.noLesion');
  }
  return index === options.length - 1
    ? `>${formatPercent(options[index - 1].upperPercent / 100)}`
    : `≤${formatPercent(options[index].upperPercent / 100)}`;
}

/** The score buttons of the selected lobe. */
export const LobeScale = observer(function LobeScale() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { editor } = useScoring();
  const isCompact = useIsCompactHeight();
  const { selectedLobeCode, lungMethod } = editor;
  const { isGraded, options } = LUNG_METHODS[lungMethod];
  const lobeValue = editor.getScore('lung')?.lobes?.[selectedLobeCode];
  const title = t(`domain.lobe.${selectedLobeCode}`);
  const selectValue = useCallback(
    (value) => editor.setLobeValue(editor.selectedLobeCode, value),
    [editor],
  );
  return (
    <ScaleGroup title={title} note={useScaleNote(t('scoring.lobeNote'))}>
      <ScaleRow>
        {options.map(({ value }, index) => (
          <ScoreButton
            key={value}
            scale="lobe"
            value={value}
            lobeCode={selectedLobeCode}
            lungMethod={lungMethod}
            groupName={title}
            label={String(value)}
            caption={isGraded ? describeBand({ t, formatPercent, options, index }) : '%'}
            thumbnailHeight={isCompact ? 36 : 56}
            isSelected={lobeValue === value}
            disabled={editor.isLocked}
            onSelect={selectValue}
          />
        ))}
      </ScaleRow>
    </ScaleGroup>
  );
});
