import { isLive, startGroupInput, startProblem } from '@genchi/domain/groups';
import { GROUP_SIZE } from '@genchi/domain/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Header, Screen } from '../../../components/common';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useNow } from '../../../hooks/useNow';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { eventQuery } from '../../../services/events';
import { startGroup } from '../../../services/groups';
import { showToast } from '../../../store/useToastStore';
import { showErrorIn } from '../../../utils/forms';
import { EventSummaryRow } from '../../events/components/EventSummaryRow';
import { FeeConfirmation } from '../components/FeeConfirmation';
import { PlanFields } from '../components/PlanFields';
import { WhenLoaded } from '../components/WhenLoaded';
import { useWithCard } from '../hooks/useWithCard';
import { plannedGroup, suggestMeetTime } from '../planning';

const obstacleAt = (event, now) =>
  event.groups.some(group => group.isMember && isLive(group))
    ? 'already_in_group'
    : startProblem(event, now);

const StartGroup = ({ event }) => {
  const { t } = useTranslation('groups');
  const { errorText } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const withCard = useWithCard();
  const [plan, setPlan] = useState(null);
  const form = useForm({
    resolver: yupResolver(startGroupInput),
    context: { event, now },
    defaultValues: {
      part: 'before',
      meetAt: suggestMeetTime('before', event, now),
      meetSpot: '',
      capacity: GROUP_SIZE.max,
      note: '',
    },
  });
  const { dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(
    Boolean(dirtyFields.meetSpot || dirtyFields.note),
  );
  const obstacle = obstacleAt(event, now);

  const send = key =>
    startGroup({ ...plan, eventId: event.id }, key).catch(error => {
      if (error.field) {
        setPlan(null);
        showErrorIn(form)(error);
      }
      throw error;
    });

  const openGroup = group => {
    allowLeaving();
    showToast(t('fee.started'));
    navigation.replace('GroupDetail', { groupId: group.id });
  };

  if (plan) {
    return (
      <FeeConfirmation
        group={plannedGroup(plan, event, now)}
        action={t('fee.agreeAndStart')}
        send={send}
        onPaid={openGroup}
        onBack={() => setPlan(null)}
      />
    );
  }

  return (
    <Screen
      scroll
      header={<Header title={t('start.title')} />}
      footer={
        <Button
          title={t('start.review')}
          disabled={!online || Boolean(obstacle)}
          onPress={form.handleSubmit(values => withCard(() => setPlan(values)))}
        />
      }
    >
      <EventSummaryRow event={event} />
      {obstacle && <Banner text={errorText({ code: obstacle })} />}
      <PlanFields form={form} event={event} now={now} />
    </Screen>
  );
};

export const StartGroupScreen = ({ route }) => {
  const { t } = useTranslation('groups');
  const query = useQuery(eventQuery(route.params.eventId));
  return (
    <WhenLoaded query={query} title={t('start.title')}>
      {event => <StartGroup event={event} />}
    </WhenLoaded>
  );
};
