import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { fetchCalendarAddress } from '../../../services/meetup';

// The phone's browser hands the file to its calendar, so the app needs no calendar permission.
const openCalendarEntry = async groupId =>
  Linking.openURL(await fetchCalendarAddress(groupId));

export const AddToCalendarButton = ({ groupId, ...props }) => {
  const { t } = useTranslation('meetup');
  const online = useOnline();
  const add = useAction(openCalendarEntry);
  return (
    <Button
      compact
      variant="secondary"
      icon="calendar-outline"
      title={t('addToCalendar')}
      busy={add.busy}
      disabled={!online}
      onPress={() => add.run(groupId)}
      {...props}
    />
  );
};
