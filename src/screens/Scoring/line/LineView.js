import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { contentColumn, sizes, spacing } from '../../../styles';
import { useScoring } from '../ScoringContext';
import { LinePageTabs } from './LinePageTabs';
import { LineRow } from './LineRow';
import { createLineRows } from './lineRows';
import { LINE_TOTAL_HEIGHT, LineTotal } from './LineTotal';

const GROUP_DIVIDERS_HEIGHT = 10;

/** Every selected organ on one grid, or lungs and the other organs on two pages if it is too tall. */
export const LineView = observer(function LineView() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const { lungMethod } = editor;
  const { organs } = editor.session;
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const rows = useMemo(() => createLineRows({ t, organs, lungMethod }), [t, organs, lungMethod]);

  const hasLungs = organs.includes('lung');
  const requiredHeight =
    rows.length * sizes.touchTarget + GROUP_DIVIDERS_HEIGHT + LINE_TOTAL_HEIGHT;
  const isPaged = hasLungs && organs.length > 1 && requiredHeight > availableHeight;
  const isLungPage = isPaged && editor.activeOrgan === 'lung';
  const visibleRows = isPaged ? rows.filter((row) => (row.organ === 'lung') === isLungPage) : rows;

  return (
    <View
      testID="lineView"
      style={styles.view}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {isPaged && <LinePageTabs />}
      {hasLungs && !isPaged && <LineTotal />}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
        {visibleRows.map((row, index) => (
          <LineRow key={row.label} row={row} isFirst={index === 0} />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  view: { ...contentColumn, flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.lg - 2 },
  rows: { flexGrow: 1 },
});
