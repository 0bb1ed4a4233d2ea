import { isLive, membersToConfirm } from '@genchi/domain/groups';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

/** A face for each member and a ring for each empty place. Those still needed to confirm stand out. */
export const Seats = ({ group, size = 28 }) => {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const { members, memberCount, capacity } = group;
  const needed = membersToConfirm(group);
  const free = isLive(group) ? capacity - memberCount : 0;
  const round = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View style={styles.seats}>
      <View
        accessible
        role="img"
        aria-label={t('seats.label', { members: memberCount, capacity })}
        style={styles.places}
      >
        {Array.from({ length: memberCount }, (_, at) => (
          <Avatar key={at} person={members[at]} size={size} />
        ))}
        {Array.from({ length: free }, (_, at) => (
          <View
            key={at}
            style={[styles.empty, round, at < needed && styles.needed]}
          >
            {at < needed && <Icon name="add" size={size / 2} color="accent" />}
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="smallBold">{`${memberCount}/${capacity}`}</Text>
        {free > 0 && (
          <Text variant="captionBold" color={needed ? 'accent' : 'secondary'}>
            {needed
              ? t('seats.toConfirm', { needed })
              : t('seats.left', { count: free })}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  seats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    columnGap: SPACING.s,
  },
  places: { flexDirection: 'row', gap: 2 },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  needed: { borderColor: colors.accent, backgroundColor: colors.blush },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
}));
