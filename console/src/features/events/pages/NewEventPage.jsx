import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Page } from '../../../components/common/Page.jsx';
import { useFilters } from '../../../hooks/useFilters.js';
import { createEvent } from '../../../services/events.js';
import { reportDone } from '../../../utils/reportDone.js';
import { EventForm } from '../components/EventForm.jsx';

/** A member's request arrives in the address, and fills in what it knows. */
export const NewEventPage = () => {
  const { t } = useTranslation('events');
  const navigate = useNavigate();
  const [{ requestId, title = '', area = '', day = '' }] = useFilters();

  const list = async listing => {
    const event = await createEvent({ ...listing, requestId });
    reportDone(t('new.done'));
    navigate(requestId ? '/requests' : `/events/${event.id}`, {
      replace: true,
    });
  };

  return (
    <Page
      title={t('new.title')}
      lead={requestId && t('new.fromRequest')}
      back={requestId ? '/requests' : '/events'}
    >
      <EventForm
        initial={{ title, area, day }}
        submitLabel={t('new.submit')}
        onSubmit={list}
      />
    </Page>
  );
};
