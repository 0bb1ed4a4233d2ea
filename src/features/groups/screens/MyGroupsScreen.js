import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  EmptyState,
  Header,
  PagedList,
  Screen,
  Skeleton,
} from '../../../components/common';
import { GUTTER, SPACING } from '../../../constants/theme';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useChannelSummaries } from '../../chat/hooks/useChannelSummaries';
import { NoticesButton } from '../../notices/components/NoticesButton';
import { MyGroupCard } from '../components/MyGroupCard';
import { myGroupsQuery } from '../groupCache';

export const MyGroupsScreen = ({ navigation }) => {
  const { t } = useTranslation('groups');
  const [when, setWhen] = useState('upcoming');
  const channels = useChannelSummaries();
  const query = usePagedQuery(myGroupsQuery(when));
  const isUpcoming = when === 'upcoming';
  const findEvent = {
    title: t('mine.find'),
    icon: 'search',
    onPress: () => navigation.navigate('Search'),
  };

  return (
    <Screen
      ground="grouped"
      header={
        <Header
          large
          title={t('common:tabs.MyGroups')}
          right={<NoticesButton />}
        />
      }
    >
      <View role="tablist" style={styles.tabs}>
        {['upcoming', 'past'].map(tab => (
          <Chip
            key={tab}
            role="tab"
            label={t(`mine.${tab}`)}
            selected={tab === when}
            onPress={() => setWhen(tab)}
          />
        ))}
      </View>
      <PagedList
        key={when}
        query={query}
        extraData={channels}
        renderItem={({ item }) => (
          <MyGroupCard group={item} channel={channels[item.id]} />
        )}
        skeleton={<Skeleton rows={2} height={220} />}
        empty={
          <EmptyState
            illustration={isUpcoming ? 'gather' : 'empty'}
            title={t(`mine.empty.${when}.title`)}
            message={t(`mine.empty.${when}.message`)}
            action={isUpcoming && findEvent}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: SPACING.s,
    paddingHorizontal: GUTTER.list,
  },
});
