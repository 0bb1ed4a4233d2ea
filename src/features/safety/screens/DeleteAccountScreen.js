import { FEE_YEN } from '@genchi/domain/limits';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Header,
  QueryView,
  Screen,
  Skeleton,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { deleteAccount, deletionQuery } from '../../../services/safety';
import { askToConfirm } from '../../../store/useDialogStore';
import { endSession } from '../../../store/useSessionStore';
import { showToast } from '../../../store/useToastStore';
import { Points } from '../components/Points';
import { SeatCard } from '../components/SeatCard';

const NO_GROUPS = { 'deletion.noGroups': 'people-outline' };

const POINTS = {
  'deletion.erased': 'person-remove-outline',
  'deletion.messages': 'chatbubble-outline',
  'deletion.records': 'document-text-outline',
};

const Heading = props => (
  <Text
    role="heading"
    aria-level={2}
    variant="heading"
    style={styles.heading}
    {...props}
  />
);

export const DeleteAccountScreen = () => {
  const { t } = useTranslation('safety');
  const { yenText } = useWording();
  const online = useOnline();
  const query = useQuery(deletionQuery);

  const remove = useAction(async () => {
    // A refund's last moment may have passed while this screen was open.
    const { data } = await query.refetch({ throwOnError: true });
    const lost = data.seats.filter(seat => seat.leaveOutcome === 'no_refund');
    const isSure = await askToConfirm({
      title: t('deletion.question'),
      message:
        lost.length > 0
          ? t('deletion.finalWithLoss', {
              amount: yenText(lost.length * FEE_YEN),
            })
          : t('deletion.final'),
      confirmLabel: t('deletion.confirm'),
      danger: true,
    });
    if (isSure) {
      await deleteAccount();
      await endSession();
      showToast(t('deletion.done'));
    }
  });

  return (
    <Screen
      scroll
      ground="grouped"
      header={<Header title={t('deletion.title')} />}
      footer={
        <Button
          variant="danger"
          title={t('deletion.action')}
          busy={remove.busy}
          disabled={!online || !query.data}
          onPress={remove.run}
        />
      }
    >
      <Heading>{t('deletion.groups')}</Heading>
      <QueryView query={query} skeleton={<Skeleton rows={1} />}>
        {({ seats }) =>
          seats.length === 0 ? (
            <Points icons={NO_GROUPS} />
          ) : (
            seats.map(seat => <SeatCard key={seat.groupId} seat={seat} />)
          )
        }
      </QueryView>
      <Heading>{t('deletion.data')}</Heading>
      <Points icons={POINTS} />
    </Screen>
  );
};

const styles = StyleSheet.create({ heading: { marginTop: SPACING.s } });
