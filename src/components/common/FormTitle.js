import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NARROW_PHONE, SPACING } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { Text } from './Text';

const SIZES = ['display', 'title', 'headline'];

/** A form's large title and lead. It steps down for Japanese, and again on a narrow phone. */
export const FormTitle = ({ title, lead }) => {
  const isJapanese = useWording().language === 'ja';
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  return (
    <View style={styles.block}>
      <Text
        role="heading"
        variant={SIZES[Number(isJapanese) + Number(isNarrow)]}
      >
        {title}
      </Text>
      {lead && (
        <Text variant="small" color="secondary">
          {lead}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: SPACING.s, marginVertical: SPACING.s },
});
