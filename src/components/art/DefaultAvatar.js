import { memo } from 'react';
import Svg, { Circle, ClipPath, Defs, G } from 'react-native-svg';
import { AVATAR_BACKGROUNDS } from '../../constants/artPalette';
import { Mascot } from './mascots';
import { useSvgId } from './useSvgId';

export const DefaultAvatar = memo(({ preset, size }) => {
  const [id, clip] = useSvgId();
  return (
    <Svg width={size} height={size} viewBox="-46 -46 92 92" aria-hidden>
      <Defs>
        <ClipPath id={id}>
          <Circle r={46} />
        </ClipPath>
      </Defs>
      <Circle r={46} fill={AVATAR_BACKGROUNDS[preset]} />
      <G clipPath={clip}>
        <Mascot preset={preset} y={4} />
      </G>
    </Svg>
  );
});
