import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Button, Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../../src/store/useOverlayStore.js';
import { useWords } from './useWords.js';

export const ProviderSheet = ({
  title,
  problem,
  onClose,
  children,
  footer,
}) => {
  const words = useWords();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useOverlay(true);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.backdrop, paddingTop: insets.top },
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              paddingBottom: insets.bottom + 16,
            },
          ]}
        >
          <View style={styles.header}>
            <Text variant="labelSmall" style={styles.badge}>
              {words.testMode}
            </Text>
            <Button compact contentStyle={styles.close} onPress={onClose}>
              {words.close}
            </Button>
          </View>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {problem && (
            <Text role="alert" style={{ color: colors.error }}>
              {words[problem]}
            </Text>
          )}
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

export const SheetButton = props => (
  <Button style={styles.button} contentStyle={styles.buttonFace} {...props} />
);

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: 10,
    paddingTop: 8,
    paddingHorizontal: 20,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: '#FFDE92',
    color: '#7A2E00',
  },
  close: { minHeight: 44, minWidth: 44 },
  button: { borderRadius: 8 },
  buttonFace: { minHeight: 48 },
});
