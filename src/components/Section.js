import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';
import { SectionHeading } from './SectionHeading';

/** A heading with its content. `style` replaces the default margin above it. */
export function Section({ title, style = styles.margin, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  margin: { marginTop: spacing.sm },
});
