import { isArrivalOpen } from '@genchi/domain/chat';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../../../components/common';
import { GUTTER, RADIUS, SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { makeStyles } from '../../../hooks/useTheme';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { ArrivalButtons } from './ArrivalButtons';
import { SpotMeSheet } from './LineSheets';
import { MeetTime } from './MeetTime';
import { SpotMeStrip } from './SpotMeStrip';

/** Pinned above the chat. It folds to the time and spot while the keyboard needs the room. */
export const MeetupCard = ({ meetup }) => {
  const { t } = useTranslation('meetup');
  const styles = useStyles();
  const navigation = useNavigation();
  const [isEditing, setEditing] = useState(false);
  const isFolded = useKeyboardShown() || meetup.isReadOnly;
  const isTheDay = isArrivalOpen(meetup.meetAt, useNow());
  const open = () => navigation.navigate('Meetup', { groupId: meetup.groupId });

  return (
    <View role="region" aria-label={t('title')} style={styles.card}>
      <Tappable
        accessibilityHint={t('openHint')}
        onPress={open}
        style={styles.plan}
      >
        <View style={styles.fill}>
          <MeetTime meetup={meetup} variant="bodyBold" />
          <View style={styles.spot}>
            <Icon name="location" size={15} color="accent" style={styles.pin} />
            <Text
              variant="small"
              numberOfLines={isFolded ? 1 : 2}
              style={styles.fill}
            >
              {meetup.meetSpot}
            </Text>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="accent" />
      </Tappable>
      {!isFolded && (
        <SpotMeStrip
          members={meetup.members}
          onEditMine={() => setEditing(true)}
          onOpen={open}
        />
      )}
      {!isFolded && isTheDay && (
        <ArrivalButtons meetup={meetup} style={styles.arrivals} />
      )}
      <SpotMeSheet
        meetup={meetup}
        visible={isEditing}
        onClose={() => setEditing(false)}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginHorizontal: GUTTER.list,
    marginTop: SPACING.xs,
    marginBottom: SPACING.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.blushBorder,
    backgroundColor: colors.blush,
    overflow: 'hidden',
  },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  spot: { flexDirection: 'row', gap: SPACING.xs, paddingTop: 2 },
  pin: { marginTop: 3 },
  arrivals: {
    marginTop: -SPACING.xs,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
}));
