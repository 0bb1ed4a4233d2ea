import { FEE_YEN } from '@genchi/domain/limits';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { ProviderSheet, SheetButton } from './ProviderSheet.js';
import { useSubmission } from './useSubmission.js';
import { useWords } from './useWords.js';

export const Challenge = ({ send, onDone }) => {
  const words = useWords();
  const { submit, isSending, problem } = useSubmission(send, onDone);

  return (
    <ProviderSheet
      title={words.challengeTitle}
      problem={problem}
      onClose={() => onDone(false)}
      footer={
        <>
          <SheetButton
            mode="contained"
            disabled={isSending}
            onPress={() => submit(true)}
          >
            {words.pass}
          </SheetButton>
          <SheetButton
            mode="outlined"
            disabled={isSending}
            onPress={() => submit(false)}
          >
            {words.fail}
          </SheetButton>
        </>
      }
    >
      <Text variant="bodyMedium">{words.challenge}</Text>
      <Text variant="displaySmall" style={styles.amount}>
        ¥{FEE_YEN}
      </Text>
    </ProviderSheet>
  );
};

const styles = StyleSheet.create({
  amount: { marginVertical: 24, textAlign: 'center' },
});
