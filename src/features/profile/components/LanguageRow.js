import { LANGUAGES } from '@genchi/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, ListRow, Sheet, Text } from '../../../components/common';
import { usePreferencesStore } from '../../../store/usePreferencesStore';

const FOLLOW_DEVICE = null;

export const LanguageRow = () => {
  const { t, i18n } = useTranslation('profile');
  const chosen = usePreferencesStore(preferences => preferences.language);
  const [open, setOpen] = useState(false);

  const choose = language => {
    usePreferencesStore.setState({ language });
    setOpen(false);
  };

  return (
    <>
      <ListRow
        icon="language"
        title={t('language.title')}
        value={t(`language.names.${i18n.language}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('language.title')}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label={t('language.title')}>
          {[FOLLOW_DEVICE, ...LANGUAGES].map(language => (
            <ChoiceRow
              key={language}
              label={
                language
                  ? t(`language.names.${language}`)
                  : t('language.device')
              }
              checked={language === chosen}
              onPress={() => choose(language)}
            />
          ))}
        </View>
        <Text variant="caption" color="secondary">
          {t('language.note')}
        </Text>
      </Sheet>
    </>
  );
};
