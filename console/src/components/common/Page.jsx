import { useTranslation } from 'react-i18next';
import { IoChevronBack } from 'react-icons/io5';
import { IconButton } from './Button.jsx';

/** `back` is the address of the list that this page belongs to. */
export const Page = ({ title, lead, back, actions, children }) => {
  const { t } = useTranslation();
  return (
    <main className="page">
      <title>{`${title} · ${t('product')} ${t('console')}`}</title>
      <header className="page-header">
        {back && (
          <IconButton to={back} icon={IoChevronBack} label={t('back')} />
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
