import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { leaveGroup } from '../../../services/groups';
import { refreshTopics } from '../../../services/queryClient';
import { showToast } from '../../../store/useToastStore';
import {
  closeSheet,
  showOutcome,
  useReportStore,
} from '../store/useReportStore';
import { Points } from './Points';
import { SeatCard } from './SeatCard';

const REPORTED = { 'outcome.review': 'shield-checkmark-outline' };
const BLOCKED = { 'outcome.hidden': 'eye-off-outline' };
const URGENT = { 'outcome.urgent': 'call-outline' };

const POINTS = {
  reported: { ...REPORTED, ...URGENT },
  blocked: BLOCKED,
  both: { ...REPORTED, ...BLOCKED },
};

const LeaveOffer = ({ seat, onLeft }) => {
  const { t } = useTranslation('safety');
  const leave = useAction(() => leaveGroup(seat.groupId, seat.leaveOutcome), {
    onSuccess: onLeft,
  });
  return (
    <SeatCard seat={seat}>
      <Button
        compact
        variant="secondary"
        title={t('groups:leave.action')}
        busy={leave.busy}
        onPress={leave.run}
      />
    </SeatCard>
  );
};

/** What follows a report or a block. A blocker is offered Leave for each group that they share. */
export const OutcomeSheet = () => {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const { open, outcome } = useReportStore();
  if (!outcome) {
    return null;
  }
  const { kind, sharedSeats } = outcome;
  const isSharing = sharedSeats.length > 0;

  const handleLeft = seat => {
    const remaining = sharedSeats.filter(each => each !== seat);
    if (remaining.length > 0) {
      showOutcome({ kind, sharedSeats: remaining });
    } else {
      closeSheet();
    }
    // The block now hides that group, so none of its screens can stay open.
    navigation.navigate('Tabs', { screen: 'MyGroups' }, { pop: true });
    refreshTopics('blocks');
    showToast(t('groups:leave.done'));
  };

  return (
    <Sheet
      visible={open === 'outcome'}
      title={t(`outcome.title.${kind}`)}
      onClose={closeSheet}
    >
      <Points icons={POINTS[kind]} />
      {isSharing && (
        <Text variant="bodyBold">
          {t('outcome.shared', { count: sharedSeats.length })}
        </Text>
      )}
      {sharedSeats.map(seat => (
        <LeaveOffer
          key={seat.groupId}
          seat={seat}
          onLeft={() => handleLeft(seat)}
        />
      ))}
      <Button
        variant={isSharing ? 'text' : 'primary'}
        title={isSharing ? t('groups:leave.stay') : t('common:done')}
        onPress={closeSheet}
      />
    </Sheet>
  );
};
