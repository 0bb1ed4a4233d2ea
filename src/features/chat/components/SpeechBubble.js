import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable, Text } from '../../../components/common';
import { RADIUS } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

export const SpeechBubble = ({ message, name, isMine, onReport }) => {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { text, isRemoved } = message;
  const shape = [styles.bubble, isMine ? styles.mine : styles.theirs];

  if (isRemoved) {
    return (
      <View style={[shape, styles.removed]}>
        <Text variant="small" color="secondary">
          {t('removed')}
        </Text>
      </View>
    );
  }
  if (isMine) {
    return (
      <View style={shape}>
        <Text selectable color="onAccent">
          {text}
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      aria-label={t('said', { name, text })}
      accessibilityHint={t('reportHint')}
      accessibilityActions={[{ name: 'report', label: t('report') }]}
      onAccessibilityAction={onReport}
      onLongPress={onReport}
      style={shape}
    >
      <Text>{text}</Text>
    </Tappable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  mine: { borderTopRightRadius: 4, backgroundColor: colors.accentFill },
  theirs: { borderTopLeftRadius: 4, backgroundColor: colors.bubble },
  removed: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.clear,
  },
}));
