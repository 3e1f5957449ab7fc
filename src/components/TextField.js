import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStylesHook, fonts, sizes, spacing, typography, useTheme } from '../styles';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Other props go to the `TextInput`. A password gets a button that reveals it. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  isPassword = false,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} style={style}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} size={22} style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
