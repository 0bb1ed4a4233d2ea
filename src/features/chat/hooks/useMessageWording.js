import { senderName, wordSystemMessage } from '@genchi/domain/chat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export const useMessageWording = () => {
  const { t, i18n } = useTranslation('chat');
  const { language } = i18n;
  return useMemo(() => {
    const nameText = person => senderName(person?.nickname, language);
    // The server's own wording covers kinds that are newer than this app.
    const systemText = (message, person) =>
      wordSystemMessage(message.system, person?.nickname, language) ??
      message.text;
    const previewText = ({ person, ...message }) =>
      message.system
        ? systemText(message, person)
        : t('said', {
            name: nameText(person),
            text: message.text.replace(/\s+/g, ' '),
          });
    return { nameText, systemText, previewText };
  }, [t, language]);
};
