import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchPaymentsNeedingAttention } from '../../../services/payments.js';
import { PaymentTable } from '../components/PaymentTable.jsx';

export const PaymentsPage = () => {
  const { t } = useTranslation('payments');
  const payments = usePagedList(['payments'], fetchPaymentsNeedingAttention);
  return (
    <Page title={t('nav.payments')} lead={t('lead')}>
      <Card>
        <PaymentTable
          withMember
          query={payments}
          empty={
            <EmptyState
              icon={IoCheckmarkDoneOutline}
              title={t('empty.title')}
              body={t('empty.body')}
            />
          }
        />
      </Card>
    </Page>
  );
};
