import { useTranslation } from 'react-i18next';
import { IoCompassOutline, IoWarningOutline } from 'react-icons/io5';
import { Button } from '../components/common/Button.jsx';
import { Page } from '../components/common/Page.jsx';
import { EmptyState } from '../components/common/States.jsx';

export const NotFoundPage = () => {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.title')}>
      <EmptyState icon={IoCompassOutline} title={t('notFound.body')}>
        <Button to="/">{t('nav.home')}</Button>
      </EmptyState>
    </Page>
  );
};

export const CrashPage = () => {
  const { t } = useTranslation();
  return (
    <EmptyState icon={IoWarningOutline} title={t('crash')}>
      <Button onClick={() => window.location.reload()}>{t('retry')}</Button>
    </EmptyState>
  );
};
