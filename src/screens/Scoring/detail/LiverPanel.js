import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { LIVER_FLAGS, MILK_SPOT_BANDS } from '../../../domain/organs';
import { useScoring } from '../ScoringContext';
import { FindingRow } from './FindingRow';
import { OrganPanel } from './OrganPanel';
import { ScaleGroup, ScaleRow } from './ScaleGroup';
import { ScoreButton } from './ScoreButton';
import { useHeightClass } from './useHeightClass';
import { useScaleNote } from './useScaleNote';

const THUMBNAIL_HEIGHTS = { compact: 72, regular: 112, tall: 200 };

export const LiverPanel = observer(function LiverPanel() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const heightClass = useHeightClass();
  const score = editor.getScore('liver');
  const title = t('domain.finding.milkSpots');
  const selectBand = useCallback(
    (milkSpotBand) => editor.changeScore('liver', { milkSpotBand }),
    [editor],
  );
  return (
    <OrganPanel organ="liver">
      <ScaleGroup title={title} note={useScaleNote(t('scoring.milkSpotsNote'))}>
        <ScaleRow>
          {MILK_SPOT_BANDS.map((band) => (
            <ScoreButton
              key={band}
              scale="milkSpots"
              value={band}
              groupName={title}
              label={t(`domain.milkSpotBand.${band}`)}
              thumbnailHeight={THUMBNAIL_HEIGHTS[heightClass]}
              isSelected={score?.milkSpotBand === band}
              disabled={editor.isLocked}
              onSelect={selectBand}
            />
          ))}
        </ScaleRow>
      </ScaleGroup>
      {heightClass !== 'compact' && (
        <Banner isFixedLayout icon="lightbulb-on-outline" message={t('scoring.milkSpotsHint')} />
      )}
      <ScaleGroup role="group" title={t('scoring.otherFindings')}>
        {LIVER_FLAGS.map((finding) => (
          <FindingRow
            key={finding}
            organ="liver"
            finding={finding}
            isChecked={Boolean(score?.[finding])}
            disabled={editor.isLocked}
          />
        ))}
      </ScaleGroup>
    </OrganPanel>
  );
});
