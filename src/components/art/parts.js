import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ART } from '../../constants/artPalette';
import { times } from './dice';
import { useSvgId } from './useSvgId';

/** Puts a part that is drawn around its own origin somewhere in a picture. */
export const Place = ({ x = 0, y = 0, turn = 0, zoom = 1, children }) => (
  <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${zoom})`}>
    {children}
  </G>
);

export const Stroke = ({ d, color = ART.night, width = 2, opacity }) => (
  <Path
    d={d}
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    opacity={opacity}
  />
);

/** Held at the origin, pointing up. */
export const Penlight = ({ color, ...place }) => (
  <Place {...place}>
    <Stroke d="M0-14V-38" color={color} width={19} opacity={0.22} />
    <Stroke d="M0-10V-38" color={color} width={9} />
    <Stroke d="M0-14V-37" color={ART.white} width={3} opacity={0.75} />
    <Rect x={-4} y={-9} width={8} height={18} rx={2.5} fill={ART.cream} />
  </Place>
);

export const Sparkle = ({ color = ART.white, ...place }) => (
  <Place {...place}>
    <Path d="M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z" fill={color} />
  </Place>
);

/** A stage light at the origin, shining down and fading out. */
export const Beam = ({ color, length, spread, ...place }) => {
  const [id, paint] = useSvgId();
  return (
    <Place {...place}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.75} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`M-2 0H2L${spread} ${length}H${-spread}Z`} fill={paint} />
    </Place>
  );
};

export const Sky = ({ top, horizon, width, height }) => {
  const [id, paint] = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="0.85" stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={paint} />
    </>
  );
};

const rays = (count, from, to) =>
  times(count, at => {
    const angle = (at / count) * 2 * Math.PI;
    const point = radius =>
      `${(radius * Math.sin(angle)).toFixed(1)} ${(radius * Math.cos(angle)).toFixed(1)}`;
    return `M${point(from)}L${point(to)}`;
  }).join('');

export const Firework = ({ color, ...place }) => (
  <Place {...place}>
    <Stroke d={rays(16, 17, 29) + rays(16, 36, 36.5)} color={color} width={3} />
    <Stroke d={rays(8, 5, 11)} color={ART.white} width={2.5} />
  </Place>
);
