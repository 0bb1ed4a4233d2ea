import { useTranslation } from 'react-i18next';
import { IoFlagOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Facts } from '../../../components/common/Facts.jsx';
import { Names } from '../../../components/common/Names.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Avatar, PersonLink } from '../../../components/common/Person.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchMemberPayments } from '../../../services/payments.js';
import { PaymentTable } from '../../payments/components/PaymentTable.jsx';
import { ActionPanel } from '../../queue/components/ActionPanel.jsx';
import { History } from '../../queue/components/History.jsx';
import { useMember } from '../../queue/hooks/useMember.js';
import { AccountBadges } from '../components/AccountBadges.jsx';

const Profile = ({ member }) => {
  const { t } = useTranslation('members');
  const format = useFormat();
  const facts = [
    [t('field.email'), member.email],
    [
      t('field.signedUp'),
      member.signedUpAt && format.time(member.signedUpAt, 'fullDate'),
    ],
    [t('field.artists'), <Names names={member.favouriteArtists} />],
    [t('field.card'), t(member.cardRegistered ? 'card.saved' : 'card.none')],
    [t('field.currentGroups'), member.currentGroups],
    [t('field.meetupsCompleted'), member.meetupsCompleted],
    [t('field.blockedBy'), member.blockedByCount],
    [t('field.reportsMade'), member.reportsMade],
    [t('field.id'), member.id],
  ];
  if (member.sameCardAs.length > 0) {
    facts.push([
      t('field.sameCard'),
      <div className="row">
        {member.sameCardAs.map(other => (
          <PersonLink key={other.id} person={other} />
        ))}
      </div>,
    ]);
  }
  return (
    <Card
      title={t('profile')}
      actions={member.avatarUrl && <Avatar large person={member} />}
    >
      <Facts facts={facts} />
    </Card>
  );
};

export const MemberPage = () => {
  const { t } = useTranslation('members');
  const format = useFormat();
  const { userId } = useParams();
  const query = useMember(userId);
  const payments = usePagedList(['members', userId, 'payments'], cursor =>
    fetchMemberPayments(userId, cursor),
  );
  const member = query.data;
  if (!member) {
    return (
      <Page title={t('nav.members')} back="/members">
        <Loaded query={query} />
      </Page>
    );
  }
  return (
    <Page
      key={userId}
      title={format.name(member)}
      lead={<AccountBadges member={member} />}
      back="/members"
      actions={
        <>
          <Button variant="plain" to={`/audit?subjectId=${userId}`}>
            {t('nav.audit')}
          </Button>
          {member.hasOpenCase && (
            <Button icon={IoFlagOutline} to={`/queue/${userId}`}>
              {t('openCase')}
            </Button>
          )}
        </>
      }
    >
      <div className="split">
        <div className="stack">
          <Profile member={member} />
          <History userId={userId} />
        </div>
        <ActionPanel member={member} />
      </div>
      <Card title={t('nav.payments')}>
        {!payments.isPlaceholderData && (
          <PaymentTable
            query={payments}
            empty={<p className="muted">{t('noPayments')}</p>}
          />
        )}
      </Card>
    </Page>
  );
};
