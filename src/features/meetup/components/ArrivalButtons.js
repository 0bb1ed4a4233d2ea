import { ARRIVALS } from '@genchi/domain/chat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { makeStyles } from '../../../hooks/useTheme';
import { ARRIVAL_LOOKS } from '../arrivalLooks';
import { useMeetupChange } from '../hooks/useMeetupChange';

export const ArrivalButtons = ({ meetup, style }) => {
  const { t } = useTranslation('meetup');
  const styles = useStyles();
  const online = useOnline();
  const myId = useMe().id;
  const report = useMeetupChange(meetup.groupId, 'arrival');
  const reported = meetup.members.find(member => member.id === myId)?.arrival;

  return (
    <View
      role="radiogroup"
      aria-label={t('tellGroup')}
      style={[styles.row, style]}
    >
      {ARRIVALS.map(arrival => (
        <Button
          key={arrival}
          compact
          role="radio"
          aria-checked={arrival === reported}
          variant={arrival === reported ? 'primary' : 'secondary'}
          icon={ARRIVAL_LOOKS[arrival].icon}
          title={t(`report.${arrival}`)}
          busy={report.busy && report.input.arrival === arrival}
          disabled={!online}
          onPress={() => report.run({ arrival })}
          style={[styles.button, arrival !== reported && styles.unchosen]}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.s },
  button: { flex: 1, paddingHorizontal: SPACING.s, borderRadius: RADIUS.pill },
  unchosen: { backgroundColor: colors.page },
}));
