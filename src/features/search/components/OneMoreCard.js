import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';
import { EventSummaryRow } from '../../events/components/EventSummaryRow';
import { Seats } from '../../groups/components/Seats';

export const OneMoreCard = ({ group }) => {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { dateText } = useWording();
  const { navigate } = useNavigation();
  return (
    <Card
      onPress={() => navigate('GroupDetail', { groupId: group.id })}
      style={styles.card}
    >
      <EventSummaryRow event={group.event} />
      <View style={styles.group}>
        <Text variant="smallBold">
          {t('meeting', {
            part: t(`groups:part.${group.part}`),
            time: dateText(group.meetAt, 'time'),
          })}
        </Text>
        <Seats group={group} size={24} />
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: { width: 300, gap: 12, padding: 12, justifyContent: 'space-between' },
  group: {
    gap: SPACING.s,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
