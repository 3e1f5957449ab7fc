import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../styles';
import { ReferenceImage } from './ReferenceImage';

/** A picture beside a title and text. The row is a button once the catalogue has its `image`. */
export function ReferenceImageRow({ image, title, text, onPress }) {
  const Container = image ? Touchable : View;
  return (
    <Container {...(image && { onPress, 'aria-label': `${title}, ${text}` })} style={styles.row}>
      <ReferenceImage isCompact image={image} style={styles.image} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {text}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  image: { width: 76, height: 76, borderRadius: radius.control },
  texts: { flex: 1, gap: 2 },
});
