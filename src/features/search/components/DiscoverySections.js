import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Shelf } from '../../../components/common';
import { useMe } from '../../../hooks/useMe';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useWording } from '../../../hooks/useWording';
import { EventCard } from '../../events/components/EventCard';
import { discoveryQuery } from '../searchQueries';
import { OneMoreCard } from './OneMoreCard';
import { SectionTitle } from './SectionTitle';

const CardSection = ({ items = [], renderItem, ...title }) =>
  items.length > 0 && (
    <>
      <SectionTitle {...title} />
      <Shelf cards role="group" aria-label={title.title}>
        {items.map(renderItem)}
      </Shelf>
    </>
  );

/** What Search leads with when nothing is typed. */
export const DiscoverySections = ({ onOpenEvent }) => {
  const { t } = useTranslation('search');
  const { areaText } = useWording();
  const { homeArea } = useMe();
  const discovery = useQuery(discoveryQuery);
  useRefetchOnFocus(discovery);
  const { favourites, needOneMore, nearby } = discovery.data ?? {};

  const renderPoster = event => (
    <EventCard key={event.id} poster event={event} onPress={onOpenEvent} />
  );

  return (
    <>
      <CardSection
        icon="star"
        title={t('section.favourites')}
        items={favourites}
        renderItem={renderPoster}
      />
      <CardSection
        icon="person-add"
        title={t('section.needOneMore')}
        items={needOneMore}
        renderItem={group => <OneMoreCard key={group.id} group={group} />}
      />
      <CardSection
        icon="location"
        title={t('section.nearby', { area: areaText(homeArea) })}
        items={nearby}
        renderItem={renderPoster}
      />
      <SectionTitle
        icon="calendar"
        title={t('section.everything')}
        style={styles.aboveList}
      />
    </>
  );
};

const styles = StyleSheet.create({ aboveList: { marginBottom: 12 } });
