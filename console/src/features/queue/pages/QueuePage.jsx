import { useTranslation } from 'react-i18next';
import { IoPlay, IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Badge } from '../../../components/common/Badge.jsx';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import {
  MemberStatus,
  PersonLink,
} from '../../../components/common/Person.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { Flag, WaitingAge } from '../components/Labels.jsx';
import { useCases } from '../hooks/useCases.js';

const caseColumns = t => [
  {
    header: t('column.person'),
    cell: ({ person, flagged }) => (
      <div className="row">
        <PersonLink person={person} to={`/queue/${person.id}`} />
        {flagged && <Flag />}
      </div>
    ),
  },
  {
    header: t('column.status'),
    cell: ({ status }) => <MemberStatus status={status} />,
    fit: true,
  },
  {
    header: t('column.reasons'),
    cell: ({ reasons, hasReturningCard }) => (
      <div className="row">
        {hasReturningCard && (
          <Badge tone="warning">{t('returningCard.title')}</Badge>
        )}
        {reasons.map(reason => (
          <Badge key={reason}>{t(`reason.${reason}`)}</Badge>
        ))}
      </div>
    ),
  },
  {
    header: t('column.reports'),
    cell: ({ reportCount, reporterCount }) =>
      reportCount === 0 ? (
        '—'
      ) : (
        <>
          {t('reportCount', { count: reportCount })}
          <div className="caption">
            {t('reporterCount', { count: reporterCount })}
          </div>
        </>
      ),
    fit: true,
  },
  {
    header: t('column.waiting'),
    cell: ({ waitingSince }) => <WaitingAge since={waitingSince} />,
    fit: true,
  },
];

export const QueuePage = () => {
  const { t } = useTranslation('queue');
  const cases = useCases();
  const first = cases.data?.[0];
  return (
    <Page
      title={t('nav.queue')}
      lead={t('lead')}
      actions={
        first && (
          <Button to={`/queue/${first.person.id}`} icon={IoPlay}>
            {t('start')}
          </Button>
        )
      }
    >
      <Card>
        <PagedTable
          linked
          query={cases}
          columns={caseColumns(t)}
          rowKey={({ person }) => person.id}
          empty={
            <EmptyState
              icon={IoShieldCheckmarkOutline}
              title={t('empty.title')}
              body={t('empty.body')}
            />
          }
        />
      </Card>
    </Page>
  );
};
