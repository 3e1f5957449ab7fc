import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LUNG_METHODS } from '../../../domain/lungMethods';
import { useReferenceText } from '../../../i18n/referenceText';
import { useScoring } from '../ScoringContext';
import { ScaleGroup, ScaleRow } from './ScaleGroup';
import { ScoreButton } from './ScoreButton';
import { useHeightClass } from './useHeightClass';
import { useScaleNote } from './useScaleNote';

const THUMBNAIL_HEIGHTS = { compact: 36, regular: 56, tall: 104 };

/** The score buttons of the selected lobe. */
export const LobeScale = observer(function LobeScale() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const heightClass = useHeightClass();
  const { selectedLobeCode, selectedLobeValue, lungMethod } = editor;
  const { formatLobeBand } = useReferenceText(lungMethod);
  const title = t(`domain.lobe.${selectedLobeCode}`);
  const selectValue = useCallback(
    (value) => editor.setLobeValue(editor.selectedLobeCode, value),
    [editor],
  );
  return (
    <ScaleGroup title={title} note={useScaleNote(t('scoring.lobeNote'))}>
      <ScaleRow>
        {LUNG_METHODS[lungMethod].options.map(({ value }) => (
          <ScoreButton
            key={value}
            scale="lobe"
            value={value}
            lobeCode={selectedLobeCode}
            lungMethod={lungMethod}
            groupName={title}
            label={String(value)}
            caption={formatLobeBand(value)}
            thumbnailHeight={THUMBNAIL_HEIGHTS[heightClass]}
            isSelected={selectedLobeValue === value}
            disabled={editor.isLocked}
            onSelect={selectValue}
          />
        ))}
      </ScaleRow>
    </ScaleGroup>
  );
});
