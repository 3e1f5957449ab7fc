import { ScrollView, StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../../styles';
import { LobeScale } from './LobeScale';
import { LungDiagramArea } from './LungDiagramArea';
import { PleurisyScale } from './PleurisyScale';

export function LungPanel() {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <LungDiagramArea />
      <View style={styles.scales}>
        <LobeScale />
        <PleurisyScale />
      </View>
    </ScrollView>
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
