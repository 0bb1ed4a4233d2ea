import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Tappable, Text } from '../components/common';
import { useUnreadTotal } from '../features/chat/hooks/useChannelSummaries';
import { makeStyles } from '../hooks/useTheme';

const ICONS = { Search: 'search', MyGroups: 'chatbubbles', Profile: 'person' };

const TabButton = ({ name, active, unread, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = active ? 'accent' : 'secondary';
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? t('withUnread', { label, unread }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.marker, active && styles.activeMarker]} />
      <Icon
        name={active ? ICONS[name] : `${ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      <Badge count={unread} style={styles.badge} />
    </Tappable>
  );
};

export const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  const unreadMessages = useUnreadTotal();

  const open = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, at) => (
        <TabButton
          key={route.key}
          name={route.name}
          active={at === state.index}
          unread={route.name === 'MyGroups' ? unreadMessages : 0}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    ...shadows.upward,
  },
  tab: { flex: 1, alignItems: 'center', paddingBottom: 6 },
  marker: {
    width: 28,
    height: 3,
    marginBottom: 7,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  activeMarker: { backgroundColor: colors.decoration },
  badge: {
    position: 'absolute',
    top: 3,
    left: '54%',
    minWidth: 24,
    minHeight: 24,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
