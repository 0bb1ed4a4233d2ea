import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { makeStyles } from '../../hooks/useTheme';
import { confirmDiscard } from '../../store/useDialogStore';
import { useOverlay } from '../../store/useOverlayStore';
import { GroundContext } from './GroundContext';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Text } from './Text';

const STAY_OPEN = 0;

// The library's own background and handle announce themselves as sliders, in English.
const Background = ({ style }) => (
  <View style={[style, useStyles().background]} />
);

const Handle = () => <View style={useStyles().handle} />;

/**
 * The one bottom sheet, as tall as its content. `onClose` asks the owner to set `visible` false.
 * With `hasUnsavedInput` it asks before closing. That, or `locked`, stops it being swiped away.
 */
export const Sheet = ({
  visible,
  onClose,
  title,
  hasUnsavedInput,
  locked,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef(null);
  const presented = useRef(false);

  const close = () => {
    if (hasUnsavedInput) {
      confirmDiscard().then(agreed => agreed && onClose());
    } else {
      onClose();
    }
  };
  const latestClose = useRef(close);

  const overlayId = useOverlay(visible);
  useBackButton(visible, close);

  useEffect(() => {
    latestClose.current = close;
  });

  useEffect(() => {
    const wasPresented = presented.current;
    presented.current = visible;
    if (visible) {
      Keyboard.dismiss();
      modal.current.present();
    } else if (wasPresented) {
      modal.current.dismiss();
    }
  }, [visible]);

  const handleDismiss = () => {
    if (presented.current) {
      presented.current = false;
      latestClose.current();
    }
  };

  const renderBackdrop = useCallback(
    ({ style, ...props }) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={STAY_OPEN}
        onPress={() => latestClose.current()}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[style, styles.scrim]}
      />
    ),
    [styles],
  );

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      topInset={insets.top + SPACING.l}
      enablePanDownToClose={!locked && !hasUnsavedInput}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Layer
          overlayId={overlayId}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={close}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.m }]}
        >
          <View style={styles.top}>
            <Text role="heading" variant="headline" style={styles.title}>
              {title}
            </Text>
            <IconButton
              plain
              icon="close"
              color="secondary"
              label={t('close')}
              onPress={close}
            />
          </View>
          <GroundContext value="surface">{children}</GroundContext>
        </Layer>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 12,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.m, paddingHorizontal: 20 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.s,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
}));
