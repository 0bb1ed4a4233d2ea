import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge.jsx';
import { Banner } from '../../../components/common/Banner.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Facts } from '../../../components/common/Facts.jsx';
import { PersonLink } from '../../../components/common/Person.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { removeNote } from '../../../services/patrol.js';
import { Excerpt } from './Excerpt.jsx';
import { RemoveButton } from './RemoveButton.jsx';

const Exhibit = ({ title, group, children }) => {
  const format = useFormat();
  return (
    <figure className="exhibit">
      <figcaption className="row spread caption">
        <strong>{title}</strong>
        {group &&
          `${group.eventTitle} · ${format.time(group.meetAt, 'dateTime')}`}
      </figcaption>
      {children}
    </figure>
  );
};

const Evidence = ({ report }) => {
  const { t } = useTranslation('queue');
  const { profile, group, messages } = report.evidence;
  return (
    <>
      {report.subject === 'profile' && (
        <Exhibit title={t('evidence.profile')}>
          <div className="copied-profile">
            {profile.photo && (
              <img src={profile.photo} alt={t('evidence.photo')} />
            )}
            <Facts
              facts={[
                [t('evidence.nickname'), profile.nickname],
                [t('evidence.artists'), profile.favouriteArtists.join(' / ')],
              ]}
            />
          </div>
        </Exhibit>
      )}
      {report.subject !== 'message' && group?.note && (
        <Exhibit title={t('evidence.note')} group={group}>
          <div className="row spread">
            <p className="multiline">{group.note}</p>
            {report.isNoteLive && (
              <RemoveButton
                what="note"
                quote={group.note}
                onRemove={() => removeNote(report.id)}
              />
            )}
          </div>
        </Exhibit>
      )}
      {messages.length > 0 && (
        <Exhibit title={t('evidence.chat')} group={group}>
          <Excerpt report={report} />
        </Exhibit>
      )}
    </>
  );
};

export const ReportCard = ({ report }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  return (
    <Card
      title={t(`reason.${report.reason}`)}
      actions={<Badge>{t(`subject.${report.subject}`)}</Badge>}
    >
      {report.state !== 'open' && (
        <Banner>
          <strong>{t(`state.${report.state}`)}</strong>
          <p className="multiline">{report.operatorNote}</p>
        </Banner>
      )}
      <div className="row">
        <PersonLink person={report.reporter} />
        <span className="caption">
          {t('reportedAt', { time: format.time(report.createdAt) })}
        </span>
      </div>
      {report.details && (
        <p className="statement multiline">{report.details}</p>
      )}
      <Evidence report={report} />
    </Card>
  );
};
