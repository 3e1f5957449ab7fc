import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../styles';

export function Section({ title, errorMessage, children }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
      <ErrorBanner message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
