import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';
import { TEST_CARDS } from '../../../test/stand-ins/testCards.js';
import { ProviderSheet, SheetButton } from './ProviderSheet.js';
import { useSubmission } from './useSubmission.js';
import { useWords } from './useWords.js';

const inFours = digits => digits.match(/.{4}/g).join(' ');

export const CardForm = ({ send, onDone }) => {
  const words = useWords();
  const { colors } = useTheme();
  const [number, setNumber] = useState('');
  const { submit, isSending, problem } = useSubmission(send, () =>
    onDone(true),
  );

  return (
    <ProviderSheet
      title={words.cardTitle}
      problem={problem}
      onClose={() => onDone(false)}
      footer={
        <SheetButton
          mode="contained"
          disabled={!number || isSending}
          onPress={() => submit(number)}
        >
          {words.save}
        </SheetButton>
      }
    >
      <TextInput
        mode="outlined"
        label={words.number}
        aria-label={words.number}
        inputMode="numeric"
        autoComplete="off"
        value={number}
        onChangeText={setNumber}
      />
      <Text variant="labelMedium" style={styles.hint}>
        {words.testCards}
      </Text>
      <View style={styles.choices}>
        {Object.entries(TEST_CARDS).map(([name, digits]) => (
          <Pressable
            key={name}
            role="button"
            onPress={() => setNumber(inFours(digits))}
            style={[
              styles.choice,
              {
                borderColor:
                  number === inFours(digits) ? colors.primary : colors.outline,
              },
            ]}
          >
            <Text variant="labelLarge">•••• {digits.slice(-4)}</Text>
            <Text variant="bodySmall">{words.cards[name]}</Text>
          </Pressable>
        ))}
      </View>
    </ProviderSheet>
  );
};

const styles = StyleSheet.create({
  hint: { marginTop: 16, marginBottom: 8 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 6 },
  choice: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 8,
  },
});
