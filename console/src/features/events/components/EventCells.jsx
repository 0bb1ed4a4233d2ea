import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { hasEnded, scheduleOf } from '../schedule.js';

export const EventTime = ({ event }) => {
  const { t } = useTranslation('events');
  const format = useFormat();
  return t('span', {
    start: format.time(event.startsAt),
    end: scheduleOf(event).end,
  });
};

export const EventPlace = ({ event }) => {
  const format = useFormat();
  return (
    <>
      {event.venueName}
      <p className="caption">{format.area(event.area)}</p>
    </>
  );
};

export const EventStatus = ({ event }) => {
  const { t } = useTranslation('events');
  if (event.cancelledAt) {
    return <Badge tone="error">{t('status.cancelled')}</Badge>;
  }
  return hasEnded(event) ? (
    <Badge>{t('status.ended')}</Badge>
  ) : (
    <Badge tone="success">{t('status.listed')}</Badge>
  );
};
