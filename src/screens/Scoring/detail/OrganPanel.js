import { ScrollView, StyleSheet, View } from 'react-native';
import { screenContentStyle } from '../../../components/Screen';
import { spacing } from '../../../styles';
import { NoteAction, NotScoredAction } from './OrganActions';

/** The frame of the intestine, heart and liver tabs. It scrolls only where it does not fit. */
export function OrganPanel({ organ, children }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
      <View style={styles.actions}>
        <NoteAction />
        <NotScoredAction organ={organ} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...screenContentStyle,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: 'auto' },
});
