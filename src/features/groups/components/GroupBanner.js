import { GROUP_SIZE } from '@genchi/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components/common';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';

/** The one thing about a group that its status alone does not explain, if there is one. */
export const GroupBanner = ({ group }) => {
  const { t } = useTranslation('groups');
  const { dateText } = useWording();
  const navigation = useNavigation();
  const online = useOnline();

  if (group.status === 'cancelled') {
    return <Banner text={t(`cancelled.${group.cancelReason}`)} />;
  }
  if (group.status === 'completed') {
    return (
      <Banner tone="violet" icon="sparkles" text={t('detail.completed')} />
    );
  }
  if (group.seat?.payBy) {
    return (
      <>
        <Banner
          icon="alert-circle"
          text={t('unpaid.message', {
            time: dateText(group.seat.payBy, 'dateTime'),
          })}
        />
        <Button
          variant="pay"
          title={t('unpaid.action')}
          disabled={!online}
          onPress={() =>
            navigation.navigate('ConfirmFee', {
              groupId: group.id,
              isUnpaid: true,
            })
          }
        />
      </>
    );
  }
  return group.confirmedAt && group.memberCount < GROUP_SIZE.min ? (
    <Banner text={t('detail.belowMinimum')} />
  ) : null;
};
