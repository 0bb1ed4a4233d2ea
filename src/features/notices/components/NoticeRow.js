import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Tag, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useWording } from '../../../hooks/useWording';

const subjectOf = ({ groupId, eventId }) => {
  if (groupId) {
    return { icon: 'people', route: ['GroupDetail', { groupId }] };
  }
  return eventId
    ? { icon: 'musical-notes', route: ['EventDetail', { eventId }] }
    : { icon: 'megaphone' };
};

export const NoticeRow = ({ notice, isNew }) => {
  const { t } = useTranslation('notices');
  const { dateText } = useWording();
  const navigation = useNavigation();
  const { icon, route } = subjectOf(notice);
  return (
    <Card
      onPress={route && (() => navigation.navigate(...route))}
      style={styles.row}
    >
      <IconTile name={icon} size={40} />
      <View style={styles.words}>
        <Text variant="bodyBold">{notice.title}</Text>
        <Text variant="small" color="secondary">
          {notice.body}
        </Text>
        <View style={styles.foot}>
          <Text variant="caption" color="secondary">
            {dateText(notice.createdAt, 'dateTime')}
          </Text>
          {isNew && <Tag tone="accent" label={t('new')} />}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: SPACING.xs },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
