import { useTranslation } from 'react-i18next';
import { IoPerson } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat } from '../../hooks/useFormat.js';
import { Badge } from './Badge.jsx';

const STATUS_TONES = {
  active: 'success',
  warned: 'warning',
  suspended: 'error',
  banned: 'error',
  deleted: 'neutral',
};

export const Avatar = ({ person, large }) => (
  <span className={large ? 'avatar large' : 'avatar'}>
    {person.avatarUrl ? (
      <img src={person.avatarUrl} alt="" />
    ) : (
      <IoPerson aria-hidden />
    )}
  </span>
);

/** An avatar and nickname that lead to the member's page, or to `to`. */
export const PersonLink = ({ person, to = `/members/${person.id}` }) => {
  const format = useFormat();
  return (
    <Link className="person" to={to}>
      <Avatar person={person} />
      {format.name(person)}
    </Link>
  );
};

export const MemberStatus = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]}>{t(`memberStatus.${status}`)}</Badge>
  );
};
