import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Page } from '../../../components/common/Page.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { fetchReport } from '../../../services/patrol.js';
import { ReportCard } from '../components/ReportCard.jsx';

export const ReportPage = () => {
  const { t } = useTranslation('queue');
  const { reportId } = useParams();
  const query = useQuery({
    queryKey: ['reports', reportId],
    queryFn: () => fetchReport(reportId),
  });
  return (
    <Page
      title={t('record.title')}
      lead={t('record.lead')}
      back={query.data ? `/queue/${query.data.targetUserId}` : '/queue'}
    >
      <Loaded query={query}>{report => <ReportCard report={report} />}</Loaded>
    </Page>
  );
};
