import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { GroupHeading } from './GroupHeading';
import { Seats } from './Seats';

export const GroupCard = ({ group, onPress }) => {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const { starter, note, isMember, joinRefusal } = group;
  return (
    <Card onPress={onPress} style={[styles.card, isMember && styles.own]}>
      <GroupHeading group={group} />
      {Boolean(note) && (
        <Text variant="small" color="secondary" numberOfLines={2}>
          {note}
        </Text>
      )}
      <Seats group={group} />
      <View style={styles.foot}>
        {starter && <Avatar person={starter} size={22} />}
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          style={styles.starter}
        >
          {starter && t('startedBy', { name: starter.nickname })}
        </Text>
        {(isMember || !joinRefusal) && (
          <Text variant="smallBold" color="accent">
            {isMember ? t('yourGroup') : t('join')}
          </Text>
        )}
        <Icon name="chevron-forward" size={16} color="inputBorder" />
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 10 },
  own: { borderColor: colors.accent },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  starter: { flex: 1 },
}));
