import { wordSystemMessage } from '@genchi/domain/chat';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { removeMessage } from '../../../services/patrol.js';
import { RemoveButton } from './RemoveButton.jsx';

const MemberMessage = ({ message, report }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  const { id, nickname, party, text, sentAt } = message;
  const isReported = id === report.messageId;
  return (
    <li className={`line ${party}`} aria-current={isReported || undefined}>
      <div>
        <div className="row">
          <strong>{nickname ?? t('deletedUser')}</strong>
          <span className="caption">{format.time(sentAt, 'dateTime')}</span>
          {party === 'reporter' && <Badge>{t('evidence.reporter')}</Badge>}
          {isReported && <mark>{t('evidence.reported')}</mark>}
        </div>
        <p className={text ? 'multiline' : 'muted'}>
          {text || t('evidence.removedEarlier')}
        </p>
      </div>
      {report.liveMessageIds.includes(id) && (
        <RemoveButton
          what="message"
          quote={text}
          onRemove={() => removeMessage(report.id, id)}
        />
      )}
    </li>
  );
};

export const Excerpt = ({ report }) => {
  const format = useFormat();
  return (
    <ol className="excerpt">
      {report.evidence.messages.map(message =>
        message.system ? (
          <li key={message.id} className="system-line caption">
            {`${format.time(message.sentAt, 'dateTime')} · `}
            {wordSystemMessage(
              message.system,
              message.nickname,
              format.language,
            )}
          </li>
        ) : (
          <MemberMessage key={message.id} message={message} report={report} />
        ),
      )}
    </ol>
  );
};
