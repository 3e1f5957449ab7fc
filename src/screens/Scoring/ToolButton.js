import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../styles';

/** An icon, or any `picture`, above a short label. */
export const ToolButton = memo(function ToolButton({
  icon,
  picture,
  label,
  disabled,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.button} {...touchableProps}>
      {picture ?? <Icon name={icon} color={disabled ? 'outline' : 'textSecondary'} />}
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
  },
});
