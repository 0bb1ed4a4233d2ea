import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/art/Illustration';
import {
  Header,
  Point,
  Screen,
  Section,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { FIGURES } from '../../../constants/figures';

const RULE_ICONS = {
  basics: {
    groups: 'people-outline',
    oneOff: 'location-outline',
    adults: 'id-card-outline',
  },
  banned: {
    dating: 'ban-outline',
    recruitment: 'megaphone-outline',
    tickets: 'ticket-outline',
    harassment: 'hand-left-outline',
  },
  money: {
    fee: 'card-outline',
    deadline: 'hourglass-outline',
    leaving: 'exit-outline',
    changes: 'calendar-outline',
  },
  help: { report: 'flag-outline', patrol: 'shield-checkmark-outline' },
};

export const RulesScreen = () => {
  const { t } = useTranslation('legal');
  return (
    <Screen
      scroll
      ground="grouped"
      header={<Header title={t('titles.Rules')} />}
    >
      <View style={styles.intro}>
        <Illustration name="shield" size={132} />
        <Text variant="heading" center>
          {t('motto')}
        </Text>
      </View>
      {Object.entries(RULE_ICONS).map(([section, rules]) => (
        <Section key={section} title={t(`ruleSections.${section}`)}>
          {Object.entries(rules).map(([rule, icon]) => (
            <Point
              key={rule}
              icon={icon}
              title={t(`rules.${rule}.title`, FIGURES)}
              text={t(`rules.${rule}.text`, FIGURES)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.s, marginBottom: SPACING.s },
});
