import { isLive } from '@genchi/domain/groups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen } from '../../../components/common';
import { ShareButton } from '../../events/components/ShareButton';
import { AddToCalendarButton } from '../../meetup/components/AddToCalendarButton';
import { Celebration } from '../components/Celebration';
import { ExitButtons } from '../components/ExitButtons';
import { FeeTerms } from '../components/FeeTerms';
import { GroupBanner } from '../components/GroupBanner';
import { GroupPlan } from '../components/GroupPlan';
import { JoinBar } from '../components/JoinBar';
import { MemberList } from '../components/MemberList';
import { WhenLoaded } from '../components/WhenLoaded';
import { useCelebration } from '../hooks/useCelebration';
import { useGroup } from '../hooks/useGroup';
import { useGroupWatch } from '../hooks/useGroupWatch';

const GroupDetail = ({ group, onRefresh }) => {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const [isCelebrating, endCelebration] = useCelebration(group);
  useGroupWatch(group);
  const live = isLive(group);
  const openChat = () =>
    navigation.navigate('Chat', { groupId: group.id }, { pop: true });

  if (isCelebrating) {
    const sayHello = () => {
      openChat();
      endCelebration();
    };
    return (
      <Celebration group={group} onChat={sayHello} onClose={endCelebration} />
    );
  }

  const share = live && (
    <ShareButton kind="group" id={group.id} title={group.event.title} />
  );
  const footer = group.isMember ? (
    <Button icon="chatbubbles" title={t('openChat')} onPress={openChat} />
  ) : (
    live && <JoinBar group={group} />
  );

  return (
    <Screen
      scroll
      ground="grouped"
      header={<Header title={t('detail.title')} right={share} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <GroupBanner group={group} />
      <GroupPlan group={group} />
      {live && group.isMember && <AddToCalendarButton groupId={group.id} />}
      {group.members.length > 0 && <MemberList group={group} />}
      {live && <FeeTerms group={group} />}
      {live && group.isMember && <ExitButtons group={group} />}
    </Screen>
  );
};

export const GroupDetailScreen = ({ route }) => {
  const { t } = useTranslation('groups');
  const query = useGroup(route.params.groupId);
  return (
    <WhenLoaded query={query} title={t('detail.title')}>
      {group => <GroupDetail group={group} onRefresh={query.refetch} />}
    </WhenLoaded>
  );
};
