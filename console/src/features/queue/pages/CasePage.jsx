import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Badge } from '../../../components/common/Badge.jsx';
import { Button } from '../../../components/common/Button.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { MemberStatus } from '../../../components/common/Person.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchOpenReports } from '../../../services/patrol.js';
import { ActionPanel } from '../components/ActionPanel.jsx';
import { History } from '../components/History.jsx';
import { Flag, WaitingAge } from '../components/Labels.jsx';
import { OpenReports } from '../components/OpenReports.jsx';
import { Standing } from '../components/Standing.jsx';
import { useMember } from '../hooks/useMember.js';
import { useNextCase } from '../hooks/useNextCase.js';

const CaseLabels = ({ member }) => {
  const { t } = useTranslation('queue');
  return (
    <div className="row">
      <MemberStatus status={member.status} />
      {member.flagged && <Flag />}
      {member.reportCount > 1 && (
        <Badge tone="accent">
          {t('openReports', { number: member.reportCount })}
        </Badge>
      )}
      {member.hasOpenCase && <WaitingAge since={member.waitingSince} />}
    </div>
  );
};

const Case = ({ userId }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  const member = useMember(userId);
  const reports = usePagedList(['members', userId, 'reports'], cursor =>
    fetchOpenReports(userId, cursor),
  );
  const next = useNextCase(userId, member.data?.hasOpenCase);

  if (!member.data) {
    return (
      <Page title={t('nav.queue')} back="/queue">
        <Loaded query={member} />
      </Page>
    );
  }
  return (
    <Page
      title={format.name(member.data)}
      lead={<CaseLabels member={member.data} />}
      back="/queue"
      actions={
        <>
          <Button variant="plain" to={`/members/${userId}`}>
            {t('standing.more')}
          </Button>
          <Button
            variant="secondary"
            busy={next.isSkipping}
            onClick={next.skip}
          >
            {t(member.data.hasOpenCase ? 'skip' : 'next')}
          </Button>
        </>
      }
    >
      <Loaded query={reports}>
        {shown => (
          <div className="split">
            <div className="stack">
              <Standing member={member.data} />
              <OpenReports query={reports} member={member.data} />
            </div>
            <div className="stack case-aside">
              <ActionPanel
                member={member.data}
                reports={shown}
                onClosed={next.moveOn}
                onSkip={next.skip}
              />
              <History userId={userId} />
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
};

// The key keeps one person's evidence and half-written note from showing under the next one's name.
export const CasePage = () => {
  const { userId } = useParams();
  return <Case key={userId} userId={userId} />;
};
