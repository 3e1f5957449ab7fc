import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { spacing } from '../../styles';

export function Section({ title, errorMessage, children }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
      {Boolean(errorMessage) && <Banner tone="danger" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
