import { senderName } from '@genchi/domain/chat';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Section, Tag } from '../../../components/common';
import { useMe } from '../../../hooks/useMe';

export const MemberList = ({ group }) => {
  const { t, i18n } = useTranslation('groups');
  const navigation = useNavigation();
  const me = useMe();
  const hasOthers = group.members.some(({ id }) => id !== me.id);

  const endOf = ({ id, nickname }) =>
    id === me.id
      ? { right: <Tag label={t('detail.you')} /> }
      : {
          'aria-label': nickname,
          onPress: () =>
            navigation.navigate('MemberCard', {
              userId: id,
              groupId: group.id,
            }),
        };

  return (
    <Section
      title={t('detail.members')}
      note={hasOthers && t('detail.membersNote')}
    >
      {group.members.map(person => (
        <ListRow
          key={person.id}
          left={<Avatar person={person} size={48} ring />}
          title={senderName(person.nickname, i18n.language)}
          subtitle={person.id === group.starterId && t('detail.starter')}
          {...(person.nickname && endOf(person))}
        />
      ))}
    </Section>
  );
};
