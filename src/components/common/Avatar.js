import { Image, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { apiAddress } from '../../services/api';
import { DefaultAvatar } from '../art/DefaultAvatar';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

const RING_WIDTH = 2;

const circle = size => ({ width: size, height: size, borderRadius: size / 2 });

/** A member's photo over their default avatar, which shows until it loads. `uri` previews a picked photo. */
export const Avatar = ({ person, uri, size = 54, ring, style }) => {
  const styles = useStyles();
  const photo =
    uri ?? (person?.avatarUrl ? apiAddress(person.avatarUrl) : null);
  const faceSize = ring ? size - 4 * RING_WIDTH : size;
  const isUnknown = !person || person.nickname === null;

  return (
    <View aria-hidden style={[styles.round, circle(size), style]}>
      {ring && <Gradient />}
      {ring && <View style={[styles.gap, circle(size - 2 * RING_WIDTH)]} />}
      <View style={[styles.round, styles.face, circle(faceSize)]}>
        {isUnknown ? (
          <Icon name="person" size={faceSize / 2} color="inputBorder" />
        ) : (
          <DefaultAvatar preset={person.avatarPreset} size={faceSize} />
        )}
        {photo && (
          <Image source={{ uri: photo }} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  round: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  gap: { position: 'absolute', backgroundColor: colors.surface },
  face: { backgroundColor: colors.fill },
}));
