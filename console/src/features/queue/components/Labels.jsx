import { DAY } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { IoFlag } from 'react-icons/io5';
import { Badge } from '../../../components/common/Badge.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { serverNow } from '../../../services/api.js';

const OVERDUE = DAY;

export const Flag = () => {
  const { t } = useTranslation('queue');
  return (
    <Badge tone="error">
      <IoFlag className="flag" aria-hidden />
      {t('flagged')}
    </Badge>
  );
};

export const WaitingAge = ({ since }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  return (
    <time
      className={
        serverNow() - new Date(since) > OVERDUE ? 'overdue' : undefined
      }
      dateTime={since}
      title={format.time(since)}
    >
      {t('waited', { age: format.age(since) })}
    </time>
  );
};
