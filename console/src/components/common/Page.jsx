import { useTranslation } from 'react-i18next';
import { IoChevronBack } from 'react-icons/io5';
import { useLastFiltersStore } from '../../store/useLastFiltersStore.js';
import { IconButton } from './Button.jsx';

/** `back` is the path of the list that this page belongs to, which reopens with the filters it had. */
export const Page = ({ title, lead, back, actions, children }) => {
  const { t } = useTranslation();
  const search = useLastFiltersStore(filters => filters[back]);
  return (
    <main className="page">
      <title>{`${title} · ${t('product')} ${t('console')}`}</title>
      <header className="page-header">
        {back && (
          <IconButton
            to={{ pathname: back, search }}
            icon={IoChevronBack}
            label={t('back')}
          />
        )}
        <div className="page-title">
          <h1>{title}</h1>
          {lead && <div className="muted">{lead}</div>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </header>
      {children}
    </main>
  );
};
