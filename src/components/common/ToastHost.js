import { SECOND } from '@genchi/domain/time';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { hideToast, useToastStore } from '../../store/useToastStore';
import { sentencePerLine } from '../../utils/lines';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_FOR = 5 * SECOND;

/** Toasts appear under the header, where neither the keyboard nor a sheet covers them. */
export const ToastHost = () => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View style={[styles.place, { top }]}>
        <Animated.View
          role="alert"
          entering={FadeInUp.duration(180)}
          style={styles.toast}
        >
          <Icon name={toast.icon} color="page" />
          <Text variant="small" color="page" style={styles.text}>
            {sentencePerLine(toast.text)}
          </Text>
        </Animated.View>
      </View>
    )
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  place: {
    position: 'absolute',
    left: SPACING.m,
    right: SPACING.m,
    marginTop: 68,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    ...shadows.card,
  },
  text: { flexShrink: 1 },
}));
