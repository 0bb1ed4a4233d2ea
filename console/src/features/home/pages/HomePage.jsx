import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoAdd,
  IoCardOutline,
  IoFlagOutline,
  IoMailOpenOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { Badge } from '../../../components/common/Badge.jsx';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Loaded, LoadingState } from '../../../components/common/States.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOverview } from '../../../hooks/useOverview.js';

// The chart library is a third of the console, and only this page needs it.
const GroupsChart = lazy(() => import('../components/GroupsChart.jsx'));

const WorkTile = ({ to, icon: Icon, title, count, note, children }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  return (
    <Link to={to} className={`card work-tile${count > 0 ? ' waiting' : ''}`}>
      <div className="row">
        <span className="icon-tile">
          <Icon aria-hidden />
        </span>
        {title}
      </div>
      <div className="row">
        <strong>{format.number(count)}</strong>
        {children}
      </div>
      <p className="caption">{count > 0 ? note : t('allClear')}</p>
    </Link>
  );
};

const WaitingWork = ({ overview }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  const { openCases, flaggedCases, oldestCaseAt } = overview;
  return (
    <div className="columns">
      <WorkTile
        to="/queue"
        icon={IoFlagOutline}
        title={t('reports.title')}
        count={openCases}
        note={
          oldestCaseAt && t('reports.note', { age: format.age(oldestCaseAt) })
        }
      >
        {flaggedCases > 0 && (
          <Badge tone="error">
            {t('reports.flagged', { number: flaggedCases })}
          </Badge>
        )}
      </WorkTile>
      <WorkTile
        to="/payments"
        icon={IoCardOutline}
        title={t('payments.title')}
        count={overview.paymentsNeedingAttention}
        note={t('payments.note')}
      />
      <WorkTile
        to="/requests"
        icon={IoMailOpenOutline}
        title={t('requests.title')}
        count={overview.listingRequests}
        note={t('requests.note')}
      />
    </div>
  );
};

export const HomePage = () => {
  const { t } = useTranslation('home');
  const query = useOverview();
  return (
    <Page
      title={t('nav.home')}
      actions={
        <Button to="/events/new" icon={IoAdd}>
          {t('events:new.title')}
        </Button>
      }
    >
      <Loaded query={query}>
        {overview => (
          <>
            <WaitingWork overview={overview} />
            <Card title={t('chart.title', { days: overview.days.length })}>
              <Suspense fallback={<LoadingState />}>
                <GroupsChart days={overview.days} />
              </Suspense>
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
};
