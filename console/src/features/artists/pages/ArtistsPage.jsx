import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoMicOutline } from 'react-icons/io5';
import { Badge } from '../../../components/common/Badge.jsx';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { SearchBox } from '../../../components/common/SearchBox.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { useFilters } from '../../../hooks/useFilters.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchArtists } from '../../../services/artists.js';
import { AliasesDialog } from '../components/AliasesDialog.jsx';

const Aliases = ({ aliases }) => {
  const { t } = useTranslation('artists');
  return (
    <div className="row">
      {aliases.length === 0 && <span className="muted">{t('noAliases')}</span>}
      {aliases.map(alias => (
        <Badge key={alias} tone="accent">
          {alias}
        </Badge>
      ))}
    </div>
  );
};

const artistColumns = ({ t, format, onEdit }) => [
  { header: t('name'), cell: ({ name }) => <strong>{name}</strong> },
  {
    header: t('aliases'),
    cell: ({ aliases }) => <Aliases aliases={aliases} />,
  },
  {
    header: t('eventCount'),
    cell: ({ eventCount }) => format.number(eventCount),
    fit: true,
  },
  {
    header: t('actions'),
    cell: artist => (
      <Button variant="secondary" small onClick={() => onEdit(artist)}>
        {t('edit')}
      </Button>
    ),
    fit: true,
  },
];

export const ArtistsPage = () => {
  const { t } = useTranslation('artists');
  const format = useFormat();
  const [{ q }, changeFilters] = useFilters();
  const [edited, setEdited] = useState(null);
  const artists = usePagedList(['artists', q], cursor =>
    fetchArtists({ q, cursor }),
  );

  return (
    <Page
      title={t('nav.artists')}
      lead={t('lead')}
      actions={
        <Button
          icon={IoAdd}
          onClick={() => setEdited({ name: q ?? '', aliases: [] })}
        >
          {t('add')}
        </Button>
      }
    >
      <Card>
        <div className="row">
          <SearchBox
            label={t('search')}
            value={q}
            onSearch={typed => changeFilters({ q: typed })}
          />
        </div>
        <PagedTable
          query={artists}
          columns={artistColumns({ t, format, onEdit: setEdited })}
          empty={
            <EmptyState
              icon={IoMicOutline}
              title={t(q ? 'noMatch' : 'none')}
              body={t('noneHint')}
            />
          }
        />
      </Card>
      {edited && (
        <AliasesDialog artist={edited} onClose={() => setEdited(null)} />
      )}
    </Page>
  );
};
