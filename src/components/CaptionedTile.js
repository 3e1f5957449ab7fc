import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A cell of an image grid: `children` are the image, above a two-line caption. */
export function CaptionedTile({ title, subtitle, onPress, style, children }) {
  return (
    <Touchable aria-label={`${title}, ${subtitle}`} onPress={onPress} style={style}>
      <Card isPadded={false} style={styles.card}>
        {children}
        <View style={styles.caption}>
          <Text variant="label">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
