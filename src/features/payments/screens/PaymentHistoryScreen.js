import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  Skeleton,
} from '../../../components/common';
import { useMe } from '../../../hooks/useMe';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { fetchPayments } from '../../../services/payments';
import { PaymentRow } from '../components/PaymentRow';

export const PaymentHistoryScreen = ({ navigation }) => {
  const { t } = useTranslation('payments');
  const canSeeGroups = useMe().status !== 'suspended';
  const payments = usePagedQuery({
    queryKey: ['payments'],
    fetchPage: fetchPayments,
  });

  const groupOpener = ({ groupId }) =>
    groupId && canSeeGroups
      ? () => navigation.navigate('GroupDetail', { groupId })
      : undefined;

  return (
    <Screen ground="grouped" header={<Header title={t('history.title')} />}>
      <PagedList
        query={payments}
        skeleton={<Skeleton height={140} />}
        renderItem={({ item }) => (
          <PaymentRow payment={item} onPress={groupOpener(item)} />
        )}
        empty={
          <EmptyState
            illustration="card"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        }
      />
    </Screen>
  );
};
