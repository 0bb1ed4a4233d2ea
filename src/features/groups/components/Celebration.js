import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Confetti } from '../../../components/art/Confetti';
import { Avatar, Button, Card, Screen, Text } from '../../../components/common';
import { useBackButton } from '../../../hooks/useBackButton';
import { EventSummaryRow } from '../../events/components/EventSummaryRow';

const FAN_RADIUS = 190;
const FAN_ANGLE = 1.05;
const SPRING = { duration: 900, dampingRatio: 0.55 };

const FannedAvatar = ({ person, angle, size, spread }) => {
  const motion = useAnimatedStyle(() => {
    const turn = angle * spread.value;
    return {
      transform: [
        { translateX: FAN_RADIUS * Math.sin(turn) },
        { translateY: FAN_RADIUS * (1 - Math.cos(turn)) },
        { rotate: `${turn / 2}rad` },
        { scale: 0.4 + 0.6 * spread.value },
      ],
    };
  });
  return (
    <Animated.View style={[styles.avatar, motion]}>
      <Avatar person={person} size={size} ring />
    </Animated.View>
  );
};

export const Celebration = ({ group: { members, event }, onChat, onClose }) => {
  const { t } = useTranslation('groups');
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.value = withSpring(1, SPRING);
  }, [spread]);
  useBackButton(useIsFocused(), onClose);

  const middle = (members.length - 1) / 2;
  const step = FAN_ANGLE / Math.max(members.length - 1, 2.4);

  return (
    <Screen
      scroll
      ground="wash"
      gutter="form"
      contentStyle={styles.content}
      footer={
        <>
          <Button
            icon="chatbubbles"
            title={t('celebration.chat')}
            onPress={onChat}
          />
          <Button variant="text" title={t('common:close')} onPress={onClose} />
        </>
      }
    >
      <View style={styles.fan}>
        <Confetti />
        {members.map((person, at) => (
          <FannedAvatar
            key={person.id}
            person={person}
            angle={(at - middle) * step}
            size={128 - 11 * members.length}
            spread={spread}
          />
        ))}
      </View>
      <Text
        role="heading"
        aria-live="polite"
        variant="display"
        color="accent"
        center
      >
        {t('celebration.title')}
      </Text>
      <Text color="secondary" center>
        {t('celebration.message')}
      </Text>
      <Card>
        <EventSummaryRow event={event} />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  fan: { height: 210, alignItems: 'center' },
  avatar: { position: 'absolute', top: 84 },
});
