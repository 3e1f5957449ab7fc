import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../styles';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
