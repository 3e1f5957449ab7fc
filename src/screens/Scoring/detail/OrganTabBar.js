import { observer } from 'mobx-react-lite';
import { memo, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { contentColumn, createStylesHook, sizes } from '../../../styles';
import { useScoring } from '../ScoringContext';

const STATE_ICONS = {
  scored: 'check-circle',
  skipped: 'eye-off-outline',
  untouched: 'circle-outline',
};

const OrganTab = memo(function OrganTab({ organ, organState, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`domain.organ.${organ}`);
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      accessibilityHint={t(`scoring.organState.${organState}`)}
      onPress={() => onSelect(organ)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon
        name={STATE_ICONS[organState]}
        size={16}
        color={organState === 'scored' ? 'primary' : 'textSecondary'}
      />
      <Text
        variant="label"
        color={isSelected ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.1}
      >
        {name}
      </Text>
    </Touchable>
  );
});

/** The editor decides which organ is open, because advancing and Undo change it too. */
export const OrganTabBar = observer(function OrganTabBar({ state, navigation }) {
  const styles = useStyles();
  const { editor } = useScoring();
  const { activeOrgan } = editor;
  const organStates = useDeferredValue(editor.organStates);
  const visibleOrgan = state.routes[state.index].name;

  useEffect(() => {
    if (visibleOrgan !== activeOrgan) {
      navigation.navigate(activeOrgan);
    }
  }, [navigation, visibleOrgan, activeOrgan]);

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {state.routeNames.map((organ) => (
          <OrganTab
            key={organ}
            organ={organ}
            organState={organStates[organ]}
            isSelected={organ === activeOrgan}
            onSelect={editor.selectOrgan}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomColor: colors.divider, borderBottomWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    height: sizes.touchTarget,
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
