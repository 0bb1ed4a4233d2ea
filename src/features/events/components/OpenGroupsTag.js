import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/common';

export const OpenGroupsTag = ({ count, style }) => {
  const { t } = useTranslation('events');
  return count > 0 ? (
    <Tag
      tone="accent"
      icon="people"
      label={t('openGroups', { count })}
      style={style}
    />
  ) : (
    <Tag label={t('noOpenGroups')} style={style} />
  );
};
