import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable, Text } from '../../../components/common';

const HEADLINERS = 5;

/** A festival may have a hundred acts, so all but the first few wait for a tap. */
export const LineUp = ({ artistNames }) => {
  const { t } = useTranslation('events');
  const [shown, setShown] = useState(HEADLINERS);
  const count = artistNames.length - shown;
  const names = artistNames.length > 0 && (
    <Text variant="small" color="secondary">
      {artistNames.slice(0, shown).join(' / ')}
    </Text>
  );
  return count > 0 ? (
    <Tappable onPress={() => setShown(Infinity)}>
      {names}
      <Text variant="smallBold" color="accent">
        {t('moreArtists', { count })}
      </Text>
    </Tappable>
  ) : (
    names
  );
};
