import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChoiceRow,
  FieldError,
  Icon,
  Tappable,
  Text,
} from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

const BANS = ['dating', 'recruitment', 'tickets'];
const DOCUMENTS = ['Rules', 'Terms', 'Privacy'];

export const RulesAgreement = ({ control }) => {
  const { t } = useTranslation('signUp');
  const styles = useStyles();
  const navigation = useNavigation();
  const { field, fieldState } = useController({
    control,
    name: 'agreedToRules',
  });
  return (
    <View>
      <View style={styles.summary}>
        {BANS.map(ban => (
          <View key={ban} style={styles.ban}>
            <Icon name="ban" size={16} color="accent" />
            <Text variant="smallBold" style={styles.banText}>
              {t(`legal:rules.${ban}.title`)}
            </Text>
          </View>
        ))}
        <View style={styles.links}>
          {DOCUMENTS.map(name => (
            <Tappable
              key={name}
              role="link"
              onPress={() => navigation.navigate(name)}
              style={styles.link}
            >
              <Text
                variant="captionBold"
                color="accent"
                style={styles.linkText}
              >
                {t(`legal:titles.${name}`)}
              </Text>
            </Tappable>
          ))}
        </View>
      </View>
      <ChoiceRow
        role="checkbox"
        label={t('basics.agree')}
        checked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      <FieldError error={fieldState.error} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  summary: {
    marginBottom: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingTop: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.blush,
  },
  ban: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingVertical: 3,
  },
  banText: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  link: { alignItems: 'center', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
