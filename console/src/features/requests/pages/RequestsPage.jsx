import { startOfJapanDay } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchListingRequests } from '../../../services/listingRequests.js';
import { RequestActions } from '../components/RequestActions.jsx';

const requestColumns = (t, format) => [
  {
    header: t('wish'),
    cell: ({ title, details }) => (
      <>
        <strong>{title}</strong>
        <div className="muted multiline">{details}</div>
      </>
    ),
  },
  {
    header: t('whenAndWhere'),
    cell: ({ day, area }) => (
      <>
        {day && <div>{format.time(startOfJapanDay(day), 'fullDate')}</div>}
        {area && format.area(area)}
        {!day && !area && <span className="muted">{t('notGiven')}</span>}
      </>
    ),
    fit: true,
  },
  {
    header: t('askedBy'),
    cell: ({ waitingCount: count }) => (
      <Badge tone={count > 1 ? 'accent' : 'neutral'}>
        {t('memberCount', { count })}
      </Badge>
    ),
    fit: true,
  },
  {
    header: t('waiting'),
    cell: ({ createdAt }) => format.age(createdAt),
    fit: true,
  },
  {
    header: t('actions'),
    cell: request => <RequestActions request={request} />,
    fit: true,
  },
];

export const RequestsPage = () => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const requests = usePagedList(['listingRequests'], fetchListingRequests);
  return (
    <Page title={t('nav.requests')} lead={t('lead')}>
      <Card>
        <PagedTable
          query={requests}
          columns={requestColumns(t, format)}
          empty={<EmptyState title={t('none')} body={t('noneHint')} />}
        />
      </Card>
    </Page>
  );
};
