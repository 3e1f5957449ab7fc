import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { spacing } from '../../styles';

export function SettingsSection({ title, errorMessage, children }) {
  return (
    <Section title={title} style={styles.section}>
      <RowGroup>{children}</RowGroup>
      <ErrorBanner message={errorMessage} />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
