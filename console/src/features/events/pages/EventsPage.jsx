import { useTranslation } from 'react-i18next';
import {
  IoAdd,
  IoCalendarOutline,
  IoCloudUploadOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { SearchBox } from '../../../components/common/SearchBox.jsx';
import { Segments } from '../../../components/common/Segments.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { useFilters } from '../../../hooks/useFilters.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { searchEvents } from '../../../services/events.js';
import {
  EventPlace,
  EventStatus,
  EventTime,
} from '../components/EventCells.jsx';
import { AreaOptions, CategoryOptions } from '../components/Options.jsx';

const PERIODS = ['upcoming', 'past'];

const columnsIn = (t, format) => [
  {
    header: t('field.title'),
    cell: event => (
      <>
        <Link to={`/events/${event.id}`}>{event.title}</Link>
        <p className="caption one-line">
          {[format.category(event.category), ...event.artistNames].join(' · ')}
        </p>
      </>
    ),
  },
  { header: t('field.venue'), cell: event => <EventPlace event={event} /> },
  {
    header: t('field.when'),
    cell: event => <EventTime event={event} />,
    fit: true,
  },
  {
    header: t('field.status'),
    cell: event => <EventStatus event={event} />,
    fit: true,
  },
];

export const EventsPage = () => {
  const { t } = useTranslation('events');
  const format = useFormat();
  const [filters, changeFilters] = useFilters();
  const events = usePagedList(['events', filters], cursor =>
    searchEvents({ ...filters, cursor }),
  );
  const emptiness = Object.keys(filters).length > 0 ? 'noMatch' : 'none';
  const filterProps = name => ({
    className: 'filter',
    'aria-label': t(`field.${name}`),
    value: filters[name] ?? '',
    onChange: event => changeFilters({ [name]: event.target.value }),
  });
  return (
    <Page
      title={t('nav.events')}
      actions={
        <>
          <Button to="/import" variant="secondary" icon={IoCloudUploadOutline}>
            {t('nav.import')}
          </Button>
          <Button to="/events/new" icon={IoAdd}>
            {t('new.title')}
          </Button>
        </>
      }
    >
      <Card>
        <div className="row">
          <SearchBox
            label={t('search')}
            value={filters.q}
            onSearch={q => changeFilters({ q })}
          />
          <select {...filterProps('area')}>
            <AreaOptions none={t('anyArea')} />
          </select>
          <select {...filterProps('category')}>
            <CategoryOptions none={t('anyCategory')} />
          </select>
          <Segments
            label={t('field.when')}
            options={PERIODS.map(value => ({
              value,
              label: t(`period.${value}`),
            }))}
            value={filters.when ?? 'upcoming'}
            onChange={when => changeFilters({ when })}
          />
        </div>
        <PagedTable
          linked
          query={events}
          columns={columnsIn(t, format)}
          empty={
            <EmptyState
              icon={IoCalendarOutline}
              title={t(`empty.${emptiness}.title`)}
              body={t(`empty.${emptiness}.body`)}
            />
          }
        />
      </Card>
    </Page>
  );
};
