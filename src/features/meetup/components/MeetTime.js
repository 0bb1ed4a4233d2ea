import { isLive } from '@genchi/domain/groups';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';
import { StatusChip } from '../../groups/components/StatusChip';
import { countdownTo } from '../countdown';

export const MeetTime = ({ meetup, variant }) => {
  const { t } = useTranslation('meetup');
  const { dateText } = useWording();
  const styles = useStyles();
  const countdown = countdownTo(meetup.meetAt, useNow());
  return (
    <View style={styles.row}>
      <Text variant={variant}>{dateText(meetup.meetAt, 'dateTime')}</Text>
      {!isLive(meetup) && <StatusChip status={meetup.status} />}
      {countdown && !meetup.isReadOnly && (
        <View style={styles.countdown}>
          <Text variant="captionBold" color="onAccent">
            {t(`countdown.${countdown.key}`, countdown)}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.s,
  },
  countdown: {
    paddingHorizontal: SPACING.s,
    paddingVertical: 1,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentFill,
  },
}));
