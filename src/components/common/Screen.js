import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, NARROW_PHONE, SPACING } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { makeStyles } from '../../hooks/useTheme';
import { Banner } from './Banner';
import { Gradient } from './Gradient';

/**
 * Every screen's frame: safe areas, keyboard avoidance and the offline banner.
 * With `scroll`, the content scrolls inside a `gutter` ('list' or 'form'), from the top for each new `scrollKey`.
 * `ground` is 'page', 'grouped' or 'wash'.
 */
export const Screen = ({
  header,
  footer,
  scroll,
  scrollKey,
  gutter = 'list',
  ground = 'page',
  onRefresh,
  contentStyle,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  const refreshControl = useRefreshControl(onRefresh);

  const sides = { paddingHorizontal: GUTTER[isNarrow ? 'list' : gutter] };
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View
      style={[styles.screen, ground === 'grouped' && styles.grouped, safeArea]}
    >
      {ground === 'wash' && <Gradient name="wash" vertical />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {!online && (
          <Banner
            strip
            role="alert"
            icon="cloud-offline"
            text={t('offline.banner')}
          />
        )}
        {scroll ? (
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, sides, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View
            style={[styles.footer, ground !== 'page' && styles.onTint, sides]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  grouped: { backgroundColor: colors.groupedPage },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.m,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.l,
  },
  footer: {
    gap: SPACING.s,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  onTint: { borderTopColor: colors.border },
}));
