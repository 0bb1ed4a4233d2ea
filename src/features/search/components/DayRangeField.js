import { inJapan, startOfJapanDay } from '@genchi/domain/time';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';
import { serverNow } from '../../../store/useClockStore';
import { useDaysText } from '../hooks/useDaysText';
import { MonthGrid } from './MonthGrid';

/** One tap picks a day, a second on another day makes it a range, and one on the same day clears it. */
const afterTap = ({ from, to }, day) => {
  if (!from || from !== to) {
    return { from: day, to: day };
  }
  if (day === from) {
    return {};
  }
  return day < from ? { from: day, to } : { from, to: day };
};

/** A form's `{ from, to }`, as days on Japan's calendar wherever the phone is. */
export const DayRangeField = ({ control, name }) => {
  const { t } = useTranslation('search');
  const { dateText } = useWording();
  const { value: days, onChange } = useController({ control, name }).field;
  const daysText = useDaysText(days);
  const now = serverNow();
  const [month, setMonth] = useState(() =>
    inJapan(days.from ? startOfJapanDay(days.from) : now).startOf('month'),
  );
  const turn = months => setMonth(month.clone().add(months, 'month'));

  return (
    <View>
      <View style={styles.top}>
        <IconButton
          plain
          icon="chevron-back"
          label={t('previousMonth')}
          disabled={month.isSameOrBefore(now)}
          onPress={() => turn(-1)}
        />
        <View style={styles.titles}>
          <Text variant="bodyBold" center>
            {dateText(month, 'month')}
          </Text>
          <Text
            variant="caption"
            color={daysText ? 'accent' : 'secondary'}
            center
            aria-live="polite"
          >
            {daysText ?? t('pickDays')}
          </Text>
        </View>
        <IconButton
          plain
          icon="chevron-forward"
          label={t('nextMonth')}
          onPress={() => turn(1)}
        />
      </View>
      <MonthGrid
        month={month}
        now={now}
        days={days}
        onPick={day => onChange(afterTap(days, day))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
