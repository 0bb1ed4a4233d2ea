import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A back button and a centred title, or with `large`, a tab's title. `onBack={null}` hides the button. */
export const Header = ({ title, subtitle, right, large, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!large && (
        <View style={styles.side}>
          {onBack !== null && (
            <IconButton
              icon="chevron-back"
              label={t('back')}
              onPress={() => (onBack ?? navigation.goBack)()}
            />
          )}
        </View>
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={large ? 'title' : 'heading'}
            center={!large}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="secondary"
            center={!large}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: GUTTER.list,
    paddingVertical: SPACING.s,
  },
  titles: { flex: 1 },
  side: { minWidth: 48, flexDirection: 'row', gap: SPACING.s },
});
