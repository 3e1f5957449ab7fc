import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from 'react-native-material-menu';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, sizes, spacing } from '../styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ANIMATION_DURATION_MS = 120;
// iOS drops a modal that opens while the menu's own modal is still closing.
const ACTION_DELAY_MS = 240;

/** `items` are `{ label, icon, isDanger, onPress }`. */
export function OverflowMenu({ items, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item) {
    setIsOpen(false);
    setTimeout(item.onPress, ACTION_DELAY_MS);
  }

  // The menu is unmounted, not hidden: one that is hidden while it opens reappears for good.
  return (
    <View>
      {isOpen && (
        <Menu
          visible
          animationDuration={ANIMATION_DURATION_MS}
          onRequestClose={() => setIsOpen(false)}
          style={styles.menu}
        >
          {items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              onPress={() => selectItem(item)}
              // VoiceOver cannot reach the backdrop, so its escape gesture closes the menu.
              onAccessibilityEscape={() => setIsOpen(false)}
              style={styles.item}
            >
              <Icon name={item.icon} size={22} color={item.isDanger ? 'danger' : 'textSecondary'} />
              <Text
                color={item.isDanger ? 'danger' : 'text'}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
                style={styles.label}
              >
                {item.label}
              </Text>
            </Touchable>
          ))}
        </Menu>
      )}
      <IconButton
        icon="dots-vertical"
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: 264,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
}));
