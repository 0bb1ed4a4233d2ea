import { paymentReasonText } from '@genchi/domain/payments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Tag, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';

const standingOf = ({ refundFailed, inFlight, state }) =>
  refundFailed ? 'refundFailed' : (inFlight ?? state);

const TAGS = {
  capture: { tone: 'warning', icon: 'sync' },
  release: { tone: 'warning', icon: 'sync' },
  refund: { tone: 'warning', icon: 'sync' },
  refundFailed: { tone: 'accent', icon: 'alert-circle' },
  authorized: { tone: 'warning', icon: 'time' },
  captured: { tone: 'success', icon: 'checkmark-circle' },
  released: { tone: 'neutral', icon: 'remove-circle' },
  refunded: { tone: 'violet', icon: 'arrow-undo' },
  failed: { tone: 'accent', icon: 'alert-circle' },
};

const COST_NOTHING = ['released', 'refunded', 'failed'];

export const PaymentRow = ({ payment, onPress }) => {
  const { t } = useTranslation('payments');
  const { language, dateText, yenText } = useWording();
  const styles = useStyles();
  const { event, state } = payment;
  const standing = standingOf(payment);
  const costNothing = COST_NOTHING.includes(state);
  const reason = paymentReasonText(payment.reason, language);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Tag
          label={t(`history.standings.${standing}.label`)}
          {...TAGS[standing]}
        />
        <Text
          variant="heading"
          color={costNothing ? 'secondary' : 'text'}
          style={costNothing && styles.struck}
        >
          {yenText(payment.amountYen)}
        </Text>
      </View>
      <View>
        <Text variant="bodyBold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {dateText(event.startsAt, 'date')} · {event.venueName}
        </Text>
      </View>
      <View style={styles.explanation}>
        {Boolean(reason) && <Text variant="small">{reason}</Text>}
        <Text variant="small" color="secondary">
          {t(`history.standings.${standing}.meaning`, {
            date: dateText(payment.updatedAt, 'fullDate'),
          })}
        </Text>
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
  struck: { textDecorationLine: 'line-through' },
  explanation: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
