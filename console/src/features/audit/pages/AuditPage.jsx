import { useTranslation } from 'react-i18next';
import { IoReceiptOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { useFilters } from '../../../hooks/useFilters.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchAuditLog } from '../../../services/audit.js';

// Reads outnumber changes, so they recede.
const READING = /^(read|list|look_up)_/;

const Subject = ({
  entry: { subjectType, subjectId, subjectName, details },
}) => {
  const { t } = useTranslation('audit');
  if (subjectType === 'user' && subjectId) {
    return (
      <Link to={`/members/${subjectId}`}>
        {subjectName ?? t('unnamedAccount')}
      </Link>
    );
  }
  if (subjectType === 'event') {
    return <Link to={`/events/${subjectId}`}>{subjectName}</Link>;
  }
  if (subjectType === 'payment' && details.userId) {
    return <Link to={`/members/${details.userId}`}>{t('payer')}</Link>;
  }
  return details.word ?? details.title ?? details.name ?? '—';
};

const columnsIn = (t, format) => [
  {
    header: t('column.when'),
    cell: ({ createdAt }) => format.time(createdAt),
    fit: true,
  },
  {
    header: t('column.operator'),
    cell: ({ operatorId, operatorEmail }) => (
      <Link to={`/audit?operatorId=${operatorId}`} className="caption">
        {operatorEmail ?? t('deletedUser')}
      </Link>
    ),
    fit: true,
  },
  {
    header: t('column.action'),
    cell: ({ action, details }) => (
      <>
        <p className={READING.test(action) ? 'caption' : undefined}>
          {t(`action.${action}`, { count: details.count })}
        </p>
        <p className="caption multiline">{details.note}</p>
      </>
    ),
  },
  { header: t('column.subject'), cell: entry => <Subject entry={entry} /> },
];

export const AuditPage = () => {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const [filters] = useFilters();
  const entries = usePagedList(['audit', filters], cursor =>
    fetchAuditLog({ ...filters, cursor }),
  );
  const isFiltered = Object.keys(filters).length > 0;
  return (
    <Page
      title={t('nav.audit')}
      lead={t(isFiltered ? 'filteredLead' : 'lead')}
      actions={
        isFiltered && (
          <Button variant="secondary" to="/audit">
            {t('showAll')}
          </Button>
        )
      }
    >
      <Card>
        <PagedTable
          query={entries}
          columns={columnsIn(t, format)}
          empty={
            <EmptyState
              icon={IoReceiptOutline}
              title={t('empty.title')}
              body={t('empty.body')}
            />
          }
        />
      </Card>
    </Page>
  );
};
