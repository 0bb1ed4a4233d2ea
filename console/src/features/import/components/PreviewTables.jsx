import { columnHeader } from '@genchi/domain/eventImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Badge } from '../../../components/common/Badge.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Names } from '../../../components/common/Names.jsx';
import { ShowMore } from '../../../components/common/Paging.jsx';
import { Table } from '../../../components/common/Table.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { EventPlace, EventTime } from '../../events/components/EventCells.jsx';
import { hasEnded } from '../../events/schedule.js';

const ROWS_AT_A_TIME = 100;

const RowTable = ({ rows, columns }) => {
  const { t } = useTranslation('import');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const spansSheets = rows.some(({ sheet }) => sheet !== rows[0].sheet);
  const place = {
    header: t('column.row'),
    cell: ({ sheet, row }) => (spansSheets ? `${sheet} · ${row}` : row),
    fit: true,
  };
  return (
    <Card>
      <Table
        rows={rows.slice(0, shown)}
        rowKey={({ sheet, row, column }) => [sheet, row, column].join()}
        columns={[place, ...columns]}
      />
      {rows.length > shown && (
        <ShowMore onClick={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </Card>
  );
};

export const ErrorTable = ({ errors }) => {
  const { t, i18n } = useTranslation('import');
  const columns = [
    {
      header: t('column.column'),
      cell: ({ header, column }) =>
        header ?? (column && columnHeader(column, i18n.language)),
      fit: true,
    },
    { header: t('column.value'), cell: ({ value }) => value || '—' },
    { header: t('column.problem'), cell: ({ message }) => message },
  ];
  return <RowTable rows={errors} columns={columns} />;
};

const Outcome = ({ listing }) => {
  const { t } = useTranslation('import');
  if (listing.isSkipped) {
    return (
      <Badge>{t(listing.id ? 'outcome.listed' : 'outcome.repeated')}</Badge>
    );
  }
  return hasEnded(listing) ? (
    <Badge tone="warning">{t('outcome.past')}</Badge>
  ) : (
    <Badge tone="success">{t('outcome.new')}</Badge>
  );
};

const listingColumns = (t, format) => [
  {
    header: t('events:field.title'),
    cell: ({ id, title, category, keywords }) => (
      <>
        {id ? (
          <Link to={`/events/${id}`} target="_blank">
            {title}
          </Link>
        ) : (
          <strong>{title}</strong>
        )}
        <p className="caption">
          {[format.category(category), ...keywords].join(' · ')}
        </p>
      </>
    ),
  },
  {
    header: t('events:field.artists'),
    cell: listing => <Names names={listing.artistNames} />,
  },
  {
    header: t('events:field.venue'),
    cell: listing => <EventPlace event={listing} />,
  },
  {
    header: t('events:field.when'),
    cell: listing => <EventTime event={listing} />,
    fit: true,
  },
  {
    header: t('events:field.status'),
    cell: listing => <Outcome listing={listing} />,
    fit: true,
  },
];

export const ListingTable = ({ items, skipped }) => {
  const { t } = useTranslation('import');
  const format = useFormat();
  return (
    <RowTable
      rows={[...items, ...skipped.map(row => ({ ...row, isSkipped: true }))]}
      columns={listingColumns(t, format)}
    />
  );
};
