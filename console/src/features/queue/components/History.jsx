import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Badge } from '../../../components/common/Badge.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { NextPage } from '../../../components/common/Paging.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchHistory } from '../../../services/patrol.js';

const Decision = ({ decision }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  return (
    <li data-action={decision.action}>
      <div className="row">
        <strong>{t(`history.${decision.action}`)}</strong>
        {decision.inForce && (
          <Badge tone="warning">{t('history.inForce')}</Badge>
        )}
      </div>
      {decision.note && <p className="multiline">{decision.note}</p>}
      <div className="row">
        {decision.reports.map(({ id, reason }) => (
          <Link key={id} to={`/queue/reports/${id}`}>
            {t(`reason.${reason}`)}
          </Link>
        ))}
      </div>
      <p className="caption">{format.time(decision.createdAt)}</p>
      <p className="caption">{decision.operatorEmail}</p>
    </li>
  );
};

export const History = ({ userId }) => {
  const { t } = useTranslation('queue');
  const history = usePagedList(['members', userId, 'history'], cursor =>
    fetchHistory(userId, cursor),
  );
  return (
    <Card title={t('history.title')}>
      <Loaded query={history}>
        {decisions =>
          decisions.length === 0 ? (
            <p className="muted">{t('history.none')}</p>
          ) : (
            <ol className="timeline">
              {decisions.map(decision => (
                <Decision key={decision.id} decision={decision} />
              ))}
            </ol>
          )
        }
      </Loaded>
      <NextPage small query={history} />
    </Card>
  );
};
