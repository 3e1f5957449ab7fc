import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LUNG_ASPECT_RATIO } from '../../../components/LungDiagram';
import { Text } from '../../../components/Text';
import { LUNG_METHODS } from '../../../domain/lungMethods';
import { contentColumn, createStylesHook, spacing } from '../../../styles';
import { useScoring } from '../ScoringContext';
import { LobeSelector } from './LobeSelector';
import { ExactPercentAction, NotAssessableAction, ScarAction } from './LungActions';
import { LungTotal } from './LungTotal';
import { NoteAction, NotScoredAction } from './OrganActions';

const MINIMUM_HEIGHT = 184;
const ESTIMATE_MINIMUM_HEIGHT = 196;
// The tiles overlap the diagram's empty corners, but must stay clear of the caudal lobes.
const SIDE_CLEARANCE = 52;

/** The lobe diagram, as large as the screen allows, with the total and lung actions beside it. */
export const LungDiagramArea = observer(function LungDiagramArea() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isGraded } = LUNG_METHODS[useScoring().editor.lungMethod];
  const [diagramHeight, setDiagramHeight] = useState(MINIMUM_HEIGHT);

  function fitDiagram({ nativeEvent: { layout } }) {
    // A hidden tab reports an empty layout.
    if (layout.height > 0) {
      const widthLimit = (layout.width - 2 * SIDE_CLEARANCE) / LUNG_ASPECT_RATIO;
      setDiagramHeight(Math.min(layout.height - spacing.xs, widthLimit));
    }
  }

  const sideProps = { variant: 'label', color: 'textSecondary', maxFontSizeMultiplier: 1 };
  return (
    <View style={styles.area}>
      <View style={styles.column} onLayout={fitDiagram}>
        <View style={styles.diagramLayer}>
          {/* Without a width, Yoga takes the marks' percentages from the whole area. */}
          <View style={{ width: diagramHeight * LUNG_ASPECT_RATIO }}>
            <LobeSelector height={diagramHeight} />
            <View aria-hidden style={styles.sideMarks}>
              <Text {...sideProps}>{t('domain.side.left')}</Text>
              <Text {...sideProps}>{t('domain.side.right')}</Text>
            </View>
          </View>
        </View>
        <View style={styles.side}>
          <LungTotal hasEstimate={diagramHeight >= ESTIMATE_MINIMUM_HEIGHT} />
          <View style={styles.tiles}>
            <ScarAction />
            <NoteAction isCompact />
          </View>
        </View>
        <View style={styles.side}>
          {!isGraded && <ExactPercentAction />}
          <View style={styles.tiles}>
            <NotAssessableAction />
            <NotScoredAction isCompact organ="lung" />
          </View>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  area: {
    flexGrow: 1,
    minHeight: MINIMUM_HEIGHT,
    backgroundColor: colors.surface,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  column: { ...contentColumn, flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  diagramLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sideMarks: {
    position: 'absolute',
    bottom: 0,
    left: '19%',
    right: '19%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  side: { paddingHorizontal: spacing.md, paddingVertical: 6, pointerEvents: 'box-none' },
  tiles: { alignSelf: 'flex-start', gap: spacing.xs, marginTop: 'auto' },
}));
