import { TEXT_LIMITS } from '@genchi/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { Icon, IconButton } from '../../../components/common';
import { FONTS, SPACING, TYPE } from '../../../constants/theme';
import { makeStyles, useTheme } from '../../../hooks/useTheme';

export const SearchBox = ({ text, busy, onType, onSubmit, onFocus }) => {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      {busy ? (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.accent}
        />
      ) : (
        <Icon
          name="search"
          size={20}
          color={focused ? 'accent' : 'secondary'}
        />
      )}
      <TextInput
        role="searchbox"
        aria-label={t('keyword')}
        placeholder={t('keywordHint')}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.decoration}
        enterKeyHint="search"
        autoCapitalize="none"
        maxLength={TEXT_LIMITS.searchQuery.max}
        value={text}
        onChangeText={onType}
        onSubmitEditing={() => onSubmit(text)}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          plain
          icon="close-circle"
          color="secondary"
          label={t('clearKeyword')}
          onPress={() => onSubmit('')}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.m,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.s,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
