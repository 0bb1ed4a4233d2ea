import { japanDay } from '@genchi/domain/time';
import { View } from 'react-native';
import { Tappable, Text } from '../../../components/common';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// Every month takes six rows, so that the sheet keeps its height.
const WEEKS = [0, 1, 2, 3, 4, 5];

const Day = ({ date, today, days: { from, to }, onPick }) => {
  const styles = useStyles();
  const { dateText } = useWording();
  const day = japanDay(date);
  const isChosen = from <= day && day <= to;
  const isEdge = day === from || day === to;
  const isPast = day < today;
  const restingColor = isPast ? 'inputBorder' : 'text';
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={dateText(date, 'date')}
      disabled={isPast}
      onPress={() => onPick(day)}
      style={styles.cell}
    >
      {isChosen && (
        <View
          style={[
            styles.band,
            day === from && styles.bandStart,
            day === to && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          day === today && styles.today,
          isEdge && styles.edge,
        ]}
      >
        <Text
          variant={isChosen ? 'smallBold' : 'small'}
          color={isEdge ? 'onAccent' : restingColor}
          maxFontSizeMultiplier={1.4}
        >
          {date.date()}
        </Text>
      </View>
    </Tappable>
  );
};

/** `month` is the moment at which it begins in Japan. */
export const MonthGrid = ({ month, now, ...choice }) => {
  const styles = useStyles();
  const { dateText } = useWording();
  const dateAt = (week, weekday) =>
    month.clone().day(week * WEEKDAYS.length + weekday);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="secondary"
            center
            style={styles.weekday}
          >
            {dateText(dateAt(0, weekday), 'weekday')}
          </Text>
        ))}
      </View>
      {WEEKS.map(week => (
        <View key={week} style={styles.week}>
          {WEEKDAYS.map(weekday => dateAt(week, weekday)).map(date =>
            date.month() === month.month() ? (
              <Day
                key={date.day()}
                date={date}
                today={japanDay(now)}
                {...choice}
              />
            ) : (
              <View key={date.day()} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  // Reaches into the sheet's gutters, so that seven days are thumb-sized on a small phone.
  grid: { marginHorizontal: -14, marginBottom: -SPACING.s },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.s },
  cell: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 38,
    backgroundColor: colors.blush,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.accent },
  edge: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
