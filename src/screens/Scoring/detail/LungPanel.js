import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../../styles';
import { LobeScale } from './LobeScale';
import { LungDiagramArea } from './LungDiagramArea';
import { PanelScrollView } from './PanelScrollView';
import { PleurisyScale } from './PleurisyScale';

export function LungPanel() {
  return (
    <PanelScrollView contentContainerStyle={styles.content}>
      <LungDiagramArea />
      <View style={styles.scales}>
        <LobeScale />
        <PleurisyScale />
      </View>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scales: {
    ...contentColumn,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: 2,
  },
});
