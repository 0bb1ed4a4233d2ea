import { Refusal } from '@genchi/domain/errors';
import { TEXT_LIMITS } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { createSearchParams, useNavigate } from 'react-router';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { copyEvent } from '../../../services/events.js';
import { reportDone } from '../../../utils/reportDone.js';
import { CopyForm } from '../components/CopyForm.jsx';
import { EventTime } from '../components/EventCells.jsx';
import { useListing } from '../hooks/useListing.js';

export const CopyEventPage = () => {
  const { t } = useTranslation('events');
  const navigate = useNavigate();
  const { query, address } = useListing();

  const copy = async dates => {
    const { id, title } = query.data;
    const { items, skipped } = await copyEvent(id, dates);
    if (items.length === 0) {
      throw new Refusal('already_listed');
    }
    reportDone(
      t(skipped.length > 0 ? 'copy.doneInPart' : 'copy.done', {
        count: items.length,
      }),
    );
    const q = [...title].slice(0, TEXT_LIMITS.searchQuery.max).join('');
    navigate(`/events?${createSearchParams({ q })}`, { replace: true });
  };

  return (
    <Page title={t('copy.title')} lead={t('copy.lead')} back={address}>
      <Loaded query={query}>
        {event => (
          <Card
            title={event.title}
            actions={
              <span className="muted">
                <EventTime event={event} />
              </span>
            }
          >
            <CopyForm event={event} onSubmit={copy} />
          </Card>
        )}
      </Loaded>
    </Page>
  );
};
