import { wordSystemMessage } from '@genchi/domain/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge.jsx';
import { Button } from '../../../components/common/Button.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { removeMessage } from '../../../services/patrol.js';
import { RemoveButton } from './RemoveButton.jsx';

const NEIGHBOURS_IN_VIEW = 2;

const MemberMessage = ({ message, report }) => {
  const { t } = useTranslation('queue');
  const format = useFormat();
  const { id, party, text, sentAt } = message;
  const isReported = id === report.messageId;
  const isLive = report.liveMessageIds.includes(id);
  return (
    <li className={`line ${party}`} aria-current={isReported || undefined}>
      <div>
        <div className="row">
          <strong>{format.name(message)}</strong>
          <span className="caption">{format.time(sentAt, 'dateTime')}</span>
          {party === 'reporter' && <Badge>{t('evidence.reporter')}</Badge>}
          {isReported && <mark>{t('evidence.reported')}</mark>}
          {party === 'target' && text && !isLive && (
            <Badge>{t('evidence.gone')}</Badge>
          )}
        </div>
        <p className={text ? 'multiline' : 'muted'}>
          {text || t('evidence.removedEarlier')}
        </p>
      </div>
      {isLive && (
        <RemoveButton
          what="message"
          quote={text}
          onRemove={() => removeMessage(report.id, id)}
        />
      )}
    </li>
  );
};

const SystemMessage = ({ message: { system, nickname, sentAt } }) => {
  const format = useFormat();
  return (
    <li className="system-line caption">
      {`${format.time(sentAt, 'dateTime')} · `}
      {wordSystemMessage(system, nickname, format.language)}
    </li>
  );
};

const around = (messageId, messages) => {
  const centre = messages.findIndex(({ id }) => id === messageId);
  return messages.filter(
    (_, at) => centre === -1 || Math.abs(at - centre) <= NEIGHBOURS_IN_VIEW,
  );
};

/** Opens on the reported message and its nearest neighbours, so that it is read without scrolling. */
export const Excerpt = ({ report }) => {
  const { t } = useTranslation('queue');
  const [isWhole, setWhole] = useState(false);
  const { messages } = report.evidence;
  const nearest = around(report.messageId, messages);
  return (
    <>
      <ol className="excerpt">
        {(isWhole ? messages : nearest).map(message =>
          message.system ? (
            <SystemMessage key={message.id} message={message} />
          ) : (
            <MemberMessage key={message.id} message={message} report={report} />
          ),
        )}
      </ol>
      {nearest.length < messages.length && (
        <Button
          small
          variant="secondary"
          aria-expanded={isWhole}
          onClick={() => setWhole(!isWhole)}
        >
          {isWhole
            ? t('evidence.showNearest')
            : t('evidence.showAll', { number: messages.length })}
        </Button>
      )}
    </>
  );
};
