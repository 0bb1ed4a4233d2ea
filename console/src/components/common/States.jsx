import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoFileTrayOutline } from 'react-icons/io5';
import { useFormat } from '../../hooks/useFormat.js';
import { Button } from './Button.jsx';

export const EmptyState = ({
  icon: Icon = IoFileTrayOutline,
  title,
  body,
  children,
}) => (
  <div className="state">
    <span className="icon-tile large">
      <Icon aria-hidden />
    </span>
    <strong>{title}</strong>
    {body && <p className="muted">{body}</p>}
    {children}
  </div>
);

export const LoadingState = () => {
  const { t } = useTranslation();
  return (
    <div className="state" role="progressbar" aria-label={t('loading')}>
      <span className="spinner" />
    </div>
  );
};

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <div role="alert">
      <EmptyState icon={IoAlertCircleOutline} title={format.error(error)}>
        <Button variant="secondary" onClick={() => onRetry()}>
          {t('retry')}
        </Button>
      </EmptyState>
    </div>
  );
};

/** Calls `children` with the query's data once there is some. */
export const Loaded = ({ query, children }) => {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
};
