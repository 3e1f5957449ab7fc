import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { contentColumn, createStylesHook, fonts, radius, spacing } from '../styles';
import { ROUTES } from './routes';

const TAB_ICONS = {
  [ROUTES.Home]: 'home-variant',
  [ROUTES.Dashboard]: 'chart-line',
  [ROUTES.Catalogue]: 'image-multiple',
  [ROUTES.Farms]: 'barn',
  [ROUTES.Settings]: 'cog',
};

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${routeName}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[routeName]} size={22} color={color} />
      </View>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.divider, borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  label: { fontFamily: fonts.semiBold },
}));
