import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Person.jsx';
import { useFormat } from '../../../hooks/useFormat.js';

export const Standing = ({ member }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  const figures = {
    signedUp: member.signedUpAt
      ? format.time(member.signedUpAt, 'fullDate')
      : '—',
    meetupsCompleted: member.meetupsCompleted,
    currentGroups: member.currentGroups,
    blockedBy: member.blockedByCount,
  };
  return (
    <div className="standing">
      <Avatar person={member} large />
      <dl>
        {Object.entries(figures).map(([name, figure]) => (
          <div key={name}>
            <dt className="caption">{t(`standing.${name}`)}</dt>
            <dd>{figure}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
};
