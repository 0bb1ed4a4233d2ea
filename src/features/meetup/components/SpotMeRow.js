import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Tag, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { ARRIVAL_LOOKS } from '../arrivalLooks';

export const SpotMeRow = ({ member }) => {
  const { t } = useTranslation('meetup');
  const { nickname, spotMe, arrival } = member;
  return (
    <View accessible style={styles.row}>
      <Avatar person={member} size={44} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="smallBold" style={styles.words}>
            {nickname}
          </Text>
          {arrival && (
            <Tag label={t(`arrival.${arrival}`)} {...ARRIVAL_LOOKS[arrival]} />
          )}
        </View>
        <Text color={spotMe ? 'text' : 'secondary'}>
          {spotMe || t('spotMe.none')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
  name: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
  },
});
