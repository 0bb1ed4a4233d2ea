import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Card, IconButton, Sheet, Text } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { apiAddress } from '../../../services/api';

/** `kind` is 'event' or 'group'. If the phone's share sheet won't open, the link is shown to copy. */
export const ShareButton = ({ kind, id, title }) => {
  const { t } = useTranslation('events');
  const [isLinkShown, setLinkShown] = useState(false);
  const link = apiAddress(`/share/${kind}s/${id}`);
  const share = useAction(
    () =>
      Share.share({
        message: `${t(`invitation.${kind}`, { title })}\n${link}`,
      }),
    { onError: () => setLinkShown(true) },
  );
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('share')}
        onPress={() => share.run()}
      />
      <Sheet
        visible={isLinkShown}
        title={t('share')}
        onClose={() => setLinkShown(false)}
      >
        <Text color="secondary">{t('copyLink')}</Text>
        <Card>
          <Text variant="small" selectable>
            {link}
          </Text>
        </Card>
      </Sheet>
    </>
  );
};
