import { FEE_YEN } from '@genchi/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../components/common';
import { useWording } from '../../../hooks/useWording';

/** A member has one seat per event, so someone who has one is led to it. */
export const EventAction = ({ event, ownGroup }) => {
  const { t } = useTranslation('events');
  const { yenText } = useWording();
  const { navigate } = useNavigation();
  return ownGroup ? (
    <Button
      title={t('openOwnGroup')}
      onPress={() => navigate('GroupDetail', { groupId: ownGroup.id })}
    />
  ) : (
    <>
      <Button
        icon="add"
        title={t('startGroup')}
        onPress={() => navigate('StartGroup', { eventId: event.id })}
      />
      <Text variant="caption" color="secondary" center>
        {t('feeNote', { fee: yenText(FEE_YEN) })}
      </Text>
    </>
  );
};
