import { memo } from 'react';
import Svg, { Circle, ClipPath, Defs, G } from 'react-native-svg';
import { ART } from '../../constants/artPalette';
import { SCENES } from './illustrationScenes';
import { Place, Sky, Sparkle, Stroke } from './parts';
import { useSvgId } from './useSvgId';

const STARS =
  'M20 84h.1M58 22h.1M84 10h.1M136 20h.1M182 92h.1M166 46h.1M34 62h.1';

/** A round window on the night of a show, which sits as well on a dark page as on a light one. */
export const Illustration = memo(({ name, size }) => {
  const [id, clip] = useSvgId();
  const { Scene, horizon } = SCENES[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <ClipPath id={id}>
          <Circle cx={100} cy={100} r={96} />
        </ClipPath>
      </Defs>
      <G clipPath={clip}>
        <Sky top={ART.dusk} horizon={horizon} width={200} height={200} />
        <Stroke d={STARS} color={ART.white} width={2.5} opacity={0.7} />
        <Place x={100} y={100}>
          <Scene />
        </Place>
      </G>
      <Sparkle x={180} y={20} zoom={1.8} color={ART.yellow} />
      <Sparkle x={193} y={40} zoom={0.8} color={ART.pink} />
      <Sparkle x={16} y={176} zoom={1.3} color={ART.lilac} />
    </Svg>
  );
});
