import { cancellationInput } from '@genchi/domain/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCopyOutline, IoCreateOutline } from 'react-icons/io5';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Facts } from '../../../components/common/Facts.jsx';
import { Names } from '../../../components/common/Names.jsx';
import { NoteDialog } from '../../../components/common/NoteDialog.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { cancelEvent } from '../../../services/events.js';
import { EventStatus, EventTime } from '../components/EventCells.jsx';
import { Impact } from '../components/Impact.jsx';
import { useListing } from '../hooks/useListing.js';

const Details = ({ event }) => {
  const { t } = useTranslation('events');
  const format = useFormat();
  return (
    <Card
      title={t('details')}
      actions={
        <Button small variant="plain" to={`/audit?subjectId=${event.id}`}>
          {t('nav.audit')}
        </Button>
      }
    >
      <Facts
        facts={[
          [t('field.status'), <EventStatus event={event} />],
          [t('field.when'), <EventTime event={event} />],
          [t('field.venue'), event.venueName],
          [t('field.area'), format.area(event.area)],
          [t('field.category'), format.category(event.category)],
          [t('field.artists'), <Names names={event.artistNames} />],
          [t('field.keywords'), <Names names={event.keywords} />],
        ]}
      />
    </Card>
  );
};

const Cancellation = ({ event, onOpen }) => {
  const { t } = useTranslation('events');
  const [isAsking, setAsking] = useState(false);
  const ask = () => {
    onOpen();
    setAsking(true);
  };
  return (
    <>
      <Button variant="danger" onClick={ask}>
        {t('cancel.open')}
      </Button>
      {isAsking && (
        <NoteDialog
          title={t('cancel.question')}
          input={cancellationInput}
          submitLabel={t('cancel.confirm')}
          doneText={t('cancel.done')}
          onConfirm={note => cancelEvent(event.id, note)}
          onClose={() => setAsking(false)}
        >
          <Impact impact={event.impact} />
          <p>{t('cancel.effect')}</p>
        </NoteDialog>
      )}
    </>
  );
};

export const EventPage = () => {
  const { t } = useTranslation('events');
  const { query } = useListing();
  const actions = query.data && (
    <>
      <Button to="copy" variant="secondary" icon={IoCopyOutline}>
        {t('copy.title')}
      </Button>
      {!query.data.cancelledAt && (
        <Button to="edit" icon={IoCreateOutline}>
          {t('edit.open')}
        </Button>
      )}
    </>
  );
  return (
    <Page
      title={query.data?.title ?? t('nav.events')}
      back="/events"
      actions={actions}
    >
      <Loaded query={query}>
        {event => (
          <div className="split">
            <Details event={event} />
            <Card title={t('impact.title')}>
              {event.cancelledAt ? (
                <p className="muted">{t('cancel.afterwards')}</p>
              ) : (
                <>
                  <Impact impact={event.impact} />
                  <Cancellation event={event} onOpen={query.refetch} />
                </>
              )}
            </Card>
          </div>
        )}
      </Loaded>
    </Page>
  );
};
