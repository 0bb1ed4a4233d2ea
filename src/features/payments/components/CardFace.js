import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile, Tag, Text } from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { brandName } from '../cardNames';

export const CARD_FACE_HEIGHT = 164;

/** The saved card, or the empty place for one. */
export const CardFace = ({ card }) => {
  const { t } = useTranslation('payments');
  const styles = useStyles();

  if (!card) {
    return (
      <View style={[styles.face, styles.empty]}>
        <IconTile name="card-outline" size={52} />
        <Text variant="small" color="secondary" center>
          {t('card.none')}
        </Text>
      </View>
    );
  }

  const brand = brandName(card.brand);
  return (
    <View
      accessible
      role="img"
      aria-label={t('card.spoken', { brand, last4: card.last4 })}
      style={[styles.face, styles.saved]}
    >
      <View style={styles.top}>
        <Icon name="card" size={32} color="accent" />
        <Tag tone="success" icon="checkmark-circle" label={t('card.inUse')} />
      </View>
      <View>
        <Text variant="smallBold" color="accent">
          {brand}
        </Text>
        <Text variant="title">•••• {card.last4}</Text>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  face: {
    minHeight: CARD_FACE_HEIGHT,
    gap: SPACING.s,
    padding: 20,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  saved: {
    justifyContent: 'space-between',
    borderColor: colors.blushBorder,
    backgroundColor: colors.blush,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
