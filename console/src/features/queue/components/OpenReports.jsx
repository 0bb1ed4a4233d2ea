import { useTranslation } from 'react-i18next';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Card } from '../../../components/common/Card.jsx';
import {
  MemberStatus,
  PersonLink,
} from '../../../components/common/Person.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { NextPage } from '../../../components/common/Paging.jsx';
import { ReportCard } from './ReportCard.jsx';

export const OpenReports = ({ query, member }) => {
  const { t } = useTranslation('queue');
  return (
    <>
      {member.sameCardAs.length > 0 && (
        <Card title={t('returningCard.title')}>
          <p className="muted">{t('returningCard.body')}</p>
          {member.sameCardAs.map(earlier => (
            <div key={earlier.id} className="row">
              <PersonLink person={earlier} />
              <MemberStatus status={earlier.status} />
            </div>
          ))}
        </Card>
      )}
      {query.data.map(report => (
        <ReportCard key={report.id} report={report} />
      ))}
      <NextPage query={query} />
      {!member.hasOpenCase && (
        <Card>
          <EmptyState
            icon={IoShieldCheckmarkOutline}
            title={t('nothingOpen')}
          />
        </Card>
      )}
    </>
  );
};
