import { StyleSheet, View } from 'react-native';
import { screenContentStyle } from '../../../components/Screen';
import { spacing } from '../../../styles';
import { NoteAction, NotScoredAction } from './OrganActions';
import { PanelScrollView } from './PanelScrollView';

/** The frame of the intestine, heart and liver tabs. It scrolls only where it does not fit. */
export function OrganPanel({ organ, children }) {
  return (
    <PanelScrollView contentContainerStyle={styles.content}>
      {children}
      <View style={styles.actions}>
        <NoteAction />
        <NotScoredAction organ={organ} />
      </View>
    </PanelScrollView>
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
