import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge.jsx';
import { MemberStatus } from '../../../components/common/Person.jsx';

export const AccountBadges = ({ member }) => {
  const { t } = useTranslation('members');
  return (
    <>
      <MemberStatus status={member.status} />{' '}
      {member.role === 'operator' && (
        <Badge tone="accent">{t('operator')}</Badge>
      )}
    </>
  );
};
