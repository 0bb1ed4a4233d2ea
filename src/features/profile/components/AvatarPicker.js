import { AVATAR } from '@genchi/domain/limits';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  Icon,
  Tappable,
  Text,
} from '../../../components/common';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { makeStyles } from '../../../hooks/useTheme';
import { device } from '../../../services/device';

/** A photo (`{ uri }` or null), or else the form's `avatarPreset`. Choosing a preset drops the photo. */
export const AvatarPicker = ({ control, photo, onPhoto }) => {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { field } = useController({ control, name: 'avatarPreset' });
  const [refused, setRefused] = useState(false);

  const pick = useAction(() => device.photoPicker.pick(), {
    onSuccess: picked => {
      setRefused(Boolean(picked?.refused));
      if (picked?.file) {
        onPhoto(picked);
      }
    },
  });

  const choosePreset = preset => {
    field.onChange(preset);
    onPhoto(null);
  };

  return (
    <View style={styles.picker}>
      <View style={styles.choices}>
        <Tappable aria-label={t('avatar.photo')} onPress={() => pick.run()}>
          <Avatar
            ring
            size={96}
            person={{ avatarPreset: field.value }}
            uri={photo?.uri}
          />
          <View style={styles.camera}>
            <Icon name="camera" size={16} color="onAccent" />
          </View>
        </Tappable>
        <View
          role="radiogroup"
          aria-label={t('avatar.presets')}
          style={styles.presets}
        >
          {Array.from({ length: AVATAR.presets }, (_, preset) => {
            const chosen = !photo && preset === field.value;
            return (
              <Tappable
                key={preset}
                role="radio"
                aria-checked={chosen}
                aria-label={t('avatar.preset', { number: preset + 1 })}
                onPress={() => choosePreset(preset)}
                style={styles.preset}
              >
                <View style={[styles.outline, chosen && styles.chosen]}>
                  <Avatar size={36} person={{ avatarPreset: preset }} />
                </View>
              </Tappable>
            );
          })}
        </View>
      </View>
      {refused ? (
        <Banner role="alert" text={t('avatar.refused')} />
      ) : (
        <Text variant="caption" color="secondary">
          {t('avatar.hint')}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  picker: { gap: SPACING.s },
  choices: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  camera: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.accentFill,
  },
  presets: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  preset: { width: '25%', alignItems: 'center' },
  outline: {
    padding: 2,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accent },
}));
