import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ART, LIGHTING_PLANS } from '../../constants/artPalette';
import { createDice, times } from './dice';
import { MOTIFS } from './eventMotifs';
import { Place, Sky, Stroke } from './parts';

const WIDTH = 320;
const HEIGHT = 150;

// A whole row of heads, lights or stars is one path, since a list draws many pictures.
const row = (count, mark) =>
  times(count, at => mark((at * WIDTH) / (count - 1))).join('');

const Picture = memo(({ artist, category }) => {
  const dice = createDice(artist);
  const { between } = dice;
  const { top, horizon, lights } = dice.pick(LIGHTING_PLANS);
  const drawMotif = dice.pick(MOTIFS[category]);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Sky top={top} horizon={horizon} width={WIDTH} height={HEIGHT} />
      <Stroke
        d={row(24, x => `M${x} ${between(4, 100)}h0.1`)}
        color={ART.white}
        opacity={0.55}
      />
      <Place x={WIDTH / 2} y={HEIGHT / 2}>
        {drawMotif(dice, lights)}
      </Place>
      <Stroke
        d={row(22, x => `M${x} ${between(131, 139)}V${HEIGHT}`)}
        color={ART.ink}
        width={14}
        opacity={0.45}
      />
      {lights.map((color, at) => (
        <Stroke
          key={color}
          d={row(
            9,
            x =>
              `M${x + at * 20 + between(-6, 6)} ${between(128, 136)}l${between(-6, 7)} -12`,
          )}
          color={color}
          width={3.5}
        />
      ))}
      <Stroke
        d={row(18, x => `M${x} ${between(143, 150)}V${HEIGHT}`)}
        color={ART.ink}
        width={19}
      />
    </Svg>
  );
});

/** Fills its box. Every date of one artist's tour gets the same picture. */
export const EventArtwork = ({ event, style }) => (
  <View aria-hidden style={[styles.frame, style]}>
    <Picture
      artist={event.artistNames[0] ?? event.title}
      category={event.category}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
