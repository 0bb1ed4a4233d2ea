import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  ListRow,
  PagedList,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useWording } from '../../../hooks/useWording';
import { refreshTopics } from '../../../services/queryClient';
import { blocksQuery, unblockMember } from '../../../services/safety';
import { askToConfirm } from '../../../store/useDialogStore';

const BlockedRow = ({ person }) => {
  const { t } = useTranslation('safety');
  const { dateText } = useWording();
  const online = useOnline();
  const name = person.nickname;
  const unblock = useAction(unblockMember, {
    onSuccess: () => refreshTopics('blocks'),
  });

  const askToUnblock = async () => {
    const isSure = await askToConfirm({
      title: t('unblock.question', { name }),
      message: t('unblock.effect'),
      confirmLabel: t('unblock.confirm'),
    });
    if (isSure) {
      unblock.run(person.id);
    }
  };

  return (
    <Section>
      <ListRow
        left={<Avatar person={person} size={40} />}
        title={name}
        subtitle={dateText(person.blockedAt, 'fullDate')}
        style={styles.row}
        right={
          <Button
            compact
            variant="secondary"
            title={t('unblock.action')}
            aria-label={t('unblock.label', { name })}
            busy={unblock.busy && unblock.input === person.id}
            disabled={!online}
            onPress={askToUnblock}
          />
        }
      />
    </Section>
  );
};

const renderRow = ({ item }) => <BlockedRow person={item} />;

export const BlockedUsersScreen = () => {
  const { t } = useTranslation('safety');
  const query = usePagedQuery(blocksQuery);
  return (
    <Screen
      ground="grouped"
      header={<Header title={t('profile:blockedUsers')} />}
    >
      <PagedList
        query={query}
        renderItem={renderRow}
        skeleton={<Skeleton height={66} />}
        header={
          query.data?.items.length > 0 ? (
            <Text variant="small" color="secondary" style={styles.lead}>
              {t('blocked.lead')}
            </Text>
          ) : null
        }
        empty={
          <EmptyState
            illustration="shield"
            title={t('blocked.none')}
            message={t('blocked.how')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  lead: { marginBottom: SPACING.m },
  row: { paddingHorizontal: 12 },
});
