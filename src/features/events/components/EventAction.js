import { FEE_YEN } from '@genchi/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';

/** Leads a member to their seat. Starting a group is played down while another has room. */
export const EventAction = ({ event, ownGroup }) => {
  const { t } = useTranslation('events');
  const { yenText } = useWording();
  const { navigate } = useNavigation();
  const canJoinOne = event.groups.some(group => !group.joinRefusal);
  return ownGroup ? (
    <Button
      title={t('openOwnGroup')}
      onPress={() => navigate('GroupDetail', { groupId: ownGroup.id })}
    />
  ) : (
    <>
      <Button
        icon="add"
        variant={canJoinOne ? 'secondary' : 'primary'}
        title={t('startGroup')}
        onPress={() => navigate('StartGroup', { eventId: event.id })}
      />
      <Text variant="caption" color="secondary" center>
        {t('feeNote', { fee: yenText(FEE_YEN) })}
      </Text>
    </>
  );
};
