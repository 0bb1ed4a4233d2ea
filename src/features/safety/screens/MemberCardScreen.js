import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  ListRow,
  QueryView,
  Screen,
  Section,
  Skeleton,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { refreshTopics } from '../../../services/queryClient';
import { blockMember, memberCardQuery } from '../../../services/safety';
import { askToConfirm } from '../../../store/useDialogStore';
import { MemberProfile } from '../components/MemberProfile';
import { openReport, showOutcome } from '../store/useReportStore';

const SafetyActions = ({ member, groupId, onBlocked }) => {
  const { t } = useTranslation('safety');
  const block = useAction(async () => {
    const isSure = await askToConfirm({
      title: t('block.question', { name: member.nickname }),
      message: t('outcome.hidden'),
      confirmLabel: t('block.action'),
      danger: true,
    });
    if (isSure) {
      const { sharedSeats } = await blockMember(member.id);
      onBlocked();
      showOutcome({ kind: 'blocked', sharedSeats });
      refreshTopics('blocks');
    }
  });
  return (
    <Section note={t('card.discreet')}>
      <ListRow
        icon="flag-outline"
        title={t('card.report')}
        onPress={() => openReport({ target: member, groupId })}
      />
      <ListRow
        icon="ban-outline"
        title={t('card.block')}
        onPress={() => block.run()}
      />
    </Section>
  );
};

export const MemberCardScreen = ({ navigation, route }) => {
  const { t } = useTranslation('safety');
  const { userId, groupId } = route.params;
  const isMine = useMe().id === userId;
  const query = useQuery(memberCardQuery(userId));
  return (
    <Screen scroll ground="wash" header={<Header />}>
      {query.error?.code === 'not_found' ? (
        <EmptyState
          title={t('card.unavailable')}
          action={{ title: t('common:close'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton rows={2} height={180} />}>
          {member => (
            <>
              <MemberProfile member={member} />
              {!isMine && (
                <SafetyActions
                  member={member}
                  groupId={groupId}
                  onBlocked={navigation.goBack}
                />
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
};
