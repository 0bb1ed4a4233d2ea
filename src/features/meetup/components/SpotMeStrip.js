import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Icon, Tappable, Text } from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { makeStyles } from '../../../hooks/useTheme';
import { ARRIVAL_LOOKS } from '../arrivalLooks';

const SpotMeChip = ({ member, isMe, onPress }) => {
  const { t } = useTranslation('meetup');
  const styles = useStyles();
  const { nickname, spotMe, arrival } = member;
  const look = ARRIVAL_LOOKS[arrival];
  const line = spotMe || t(isMe ? 'spotMe.add' : 'spotMe.none');
  const lineColor = spotMe ? 'text' : isMe ? 'accent' : 'secondary';

  return (
    <Tappable onPress={onPress} style={styles.chip}>
      <Avatar person={member} size={32} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="captionBold" numberOfLines={1} style={styles.words}>
            {nickname}
          </Text>
          {look && <Icon name={look.icon} size={13} color={look.tone} />}
          {look && (
            <Text variant="captionBold" color={look.tone} style={styles.whole}>
              {t(`arrival.${arrival}`)}
            </Text>
          )}
        </View>
        <Text variant="caption" color={lineColor} numberOfLines={1}>
          {line}
        </Text>
      </View>
    </Tappable>
  );
};

/** Whom to look for. The member's own chip comes last, or first while it still asks for their line. */
export const SpotMeStrip = ({ members, onEditMine, onOpen }) => {
  const styles = useStyles();
  const myId = useMe().id;
  const mine = members.filter(member => member.id === myId);
  const others = members.filter(member => member.id !== myId);
  const ordered = mine[0]?.spotMe ? [...others, ...mine] : [...mine, ...others];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {ordered.map(member => (
        <SpotMeChip
          key={member.id}
          member={member}
          isMe={member.id === myId}
          onPress={member.id === myId ? onEditMine : onOpen}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  strip: { gap: 6, paddingHorizontal: 12, paddingBottom: 12 },
  chip: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingLeft: SPACING.s,
    paddingRight: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.page,
  },
  whole: { flexShrink: 0 },
  words: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
