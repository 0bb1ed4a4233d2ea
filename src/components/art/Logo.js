import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LOGO } from './logoShapes';
import { useSvgId } from './useSvgId';

/** `bare` leaves out the tile, for a ground that is already the gradient. */
export const Logo = ({ size, bare }) => {
  const [id, paint] = useSvgId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={LOGO.gradient[0]} />
          <Stop offset="1" stopColor={LOGO.gradient[1]} />
        </LinearGradient>
      </Defs>
      {!bare && (
        <Rect
          width={LOGO.size}
          height={LOGO.size}
          rx={LOGO.cornerRadius}
          fill={paint}
        />
      )}
      {LOGO.strokes.map(({ d, width, opacity }) => (
        <Path
          key={width}
          d={d}
          fill="none"
          stroke={LOGO.color}
          strokeWidth={width}
          strokeLinecap="round"
          opacity={opacity}
        />
      ))}
    </Svg>
  );
};
