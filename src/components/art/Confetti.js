import Svg from 'react-native-svg';
import { ART } from '../../constants/artPalette';
import { createDice, times } from './dice';
import { Place, Sparkle, Stroke } from './parts';

const COLORS = [ART.coral, ART.yellow, ART.mint, ART.lilac, ART.sky];
const PIECES = 27;

/** A burst that arches over the lower middle of its box. */
export const Confetti = () => {
  const { between } = createDice('confetti');
  return (
    <Svg width="100%" height="100%" viewBox="-165 -190 330 210" aria-hidden>
      {times(PIECES, at => {
        const color = COLORS[at % COLORS.length];
        return (
          <Place key={at} turn={(at / (PIECES - 1) - 0.5) * 120}>
            <Place
              y={at % 2 ? between(-180, -160) : between(-150, -128)}
              turn={between(-40, 40)}
            >
              {at % 3 ? (
                <Stroke d="M0-4V4" color={color} width={4.5} />
              ) : (
                <Sparkle color={color} zoom={1.4} />
              )}
            </Place>
          </Place>
        );
      })}
    </Svg>
  );
};
