import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import heartImage from '../../../assets/organs/heart.jpg';
import intestineImage from '../../../assets/organs/intestine.jpg';
import liverImage from '../../../assets/organs/liver.jpg';
import lungImage from '../../../assets/organs/lung.jpg';
import { Icon } from '../../components/Icon';
import { Image } from '../../components/Image';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ORGANS } from '../../domain/organs';
import { createStylesHook, radius, spacing } from '../../styles';

const ORGAN_IMAGES = {
  lung: lungImage,
  intestine: intestineImage,
  heart: heartImage,
  liver: liverImage,
};

function OrganTile({ organ, isSelected, isLocked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`domain.organ.${organ}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Image
        source={ORGAN_IMAGES[organ]}
        contentFit="cover"
        style={[styles.image, !isSelected && styles.fadedImage]}
      />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.1} style={styles.name}>
        {name}
      </Text>
      {isSelected && (
        <View style={styles.mark}>
          <Icon name={isLocked ? 'lock' : 'check'} size={15} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

export function OrganSelector({ selectedOrgans, lockedOrgans, onChange }) {
  const styles = useStyles();

  function toggleOrgan(toggledOrgan) {
    const otherOrgans = selectedOrgans.filter((organ) => organ !== toggledOrgan);
    const nextOrgans = selectedOrgans.includes(toggledOrgan)
      ? otherOrgans
      : [...otherOrgans, toggledOrgan];
    onChange(ORGANS.filter((organ) => nextOrgans.includes(organ)));
  }

  return (
    <View style={styles.row}>
      {ORGANS.map((organ) => (
        <OrganTile
          key={organ}
          organ={organ}
          isSelected={selectedOrgans.includes(organ)}
          isLocked={selectedOrgans.includes(organ) && lockedOrgans.includes(organ)}
          onPress={() => toggleOrgan(organ)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
  image: { width: '100%', aspectRatio: 1 },
  fadedImage: { opacity: 0.4 },
  name: { paddingVertical: 6, fontSize: 13 },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
  },
}));
