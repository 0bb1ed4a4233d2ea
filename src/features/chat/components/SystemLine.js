import { StyleSheet, View } from 'react-native';
import { Tag, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { ARRIVAL_LOOKS } from '../../meetup/arrivalLooks';
import { useMessageWording } from '../hooks/useMessageWording';

// What changes the plan stands out; comings and goings stay quiet.
const LOOKS = {
  ...ARRIVAL_LOOKS,
  group_confirmed: { tone: 'accent', icon: 'sparkles' },
  group_completed: { tone: 'violet', icon: 'moon' },
  group_cancelled: { tone: 'neutral', icon: 'close-circle' },
  event_changed: { tone: 'warning', icon: 'calendar' },
  spot_changed: { tone: 'violet', icon: 'location' },
};

export const SystemLine = ({ message, person }) => {
  const text = useMessageWording().systemText(message, person);
  const look = LOOKS[message.system.kind];
  return (
    <View style={styles.line}>
      {look ? (
        <Tag label={text} style={styles.tag} {...look} />
      ) : (
        <Text variant="caption" color="secondary" center style={styles.quiet}>
          {text}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    paddingHorizontal: SPACING.s,
    paddingTop: SPACING.s,
    paddingBottom: 2,
  },
  tag: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
  quiet: { maxWidth: '100%' },
});
