import { useTranslation } from 'react-i18next';
import { joinGroup, payAgain } from '../../../services/groups';
import { showToast } from '../../../store/useToastStore';
import { FeeConfirmation } from '../components/FeeConfirmation';
import { WhenLoaded } from '../components/WhenLoaded';
import { useGroup } from '../hooks/useGroup';

/** Before joining, or with `isUnpaid`, before paying again for a seat whose charge failed. */
export const ConfirmFeeScreen = ({ navigation, route }) => {
  const { groupId, isUnpaid } = route.params;
  const { t } = useTranslation('groups');
  const query = useGroup(groupId);
  const pay = isUnpaid ? payAgain : joinGroup;

  const finish = group => {
    if (isUnpaid) {
      showToast(t('fee.paid'));
    } else if (!group.confirmedAt) {
      showToast(t('fee.joined'));
    }
    navigation.popTo('GroupDetail', { groupId });
  };

  return (
    <WhenLoaded query={query} title={t('fee.title')}>
      {group => (
        <FeeConfirmation
          group={group}
          action={isUnpaid ? t('fee.agreeAndPay') : t('fee.agreeAndJoin')}
          send={key => pay(groupId, key)}
          onPaid={finish}
          onBack={navigation.goBack}
        />
      )}
    </WhenLoaded>
  );
};
