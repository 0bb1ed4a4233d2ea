import { FEE_YEN } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';
import { EventSummaryRow } from '../../events/components/EventSummaryRow';

/** A coming meetup, and what giving up the seat does to its fee. */
export const SeatCard = ({ seat, children }) => {
  const { t } = useTranslation('groups');
  const { yenText } = useWording();
  const isLost = seat.leaveOutcome === 'no_refund';
  return (
    <Card style={styles.card}>
      <EventSummaryRow event={seat.event} />
      <Banner
        tone={isLost ? 'warning' : 'success'}
        icon={isLost ? 'alert-circle' : 'checkmark-circle'}
        text={t(`leave.outcome.${seat.leaveOutcome}`, {
          fee: yenText(FEE_YEN),
        })}
      />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 12 } });
