import { useTranslation } from 'react-i18next';
import { IoPeopleOutline } from 'react-icons/io5';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { PersonLink } from '../../../components/common/Person.jsx';
import { SearchBox } from '../../../components/common/SearchBox.jsx';
import { EmptyState } from '../../../components/common/States.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { useFilters } from '../../../hooks/useFilters.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { lookUpMembers } from '../../../services/members.js';
import { AccountBadges } from '../components/AccountBadges.jsx';

const columnsIn = (t, format) => [
  {
    header: t('field.nickname'),
    cell: member => <PersonLink person={member} />,
  },
  { header: t('field.email'), cell: ({ email }) => email ?? '—' },
  {
    header: t('field.signedUp'),
    cell: ({ signedUpAt }) =>
      signedUpAt ? format.time(signedUpAt, 'fullDate') : '—',
    fit: true,
  },
  {
    header: t('field.status'),
    cell: member => <AccountBadges member={member} />,
    fit: true,
  },
];

export const MembersPage = () => {
  const { t } = useTranslation('members');
  const format = useFormat();
  const [{ q }, changeFilters] = useFilters();
  const members = usePagedList(['memberLookUp', q], cursor =>
    lookUpMembers({ q, cursor }),
  );
  return (
    <Page title={t('nav.members')} lead={t('lead')}>
      <Card>
        <SearchBox
          label={t('search')}
          value={q}
          onSearch={typed => changeFilters({ q: typed })}
        />
        <PagedTable
          linked
          query={members}
          columns={columnsIn(t, format)}
          empty={
            <EmptyState
              icon={IoPeopleOutline}
              title={t('empty.title')}
              body={t('empty.body')}
            />
          }
        />
      </Card>
    </Page>
  );
};
