import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

/** Fills its parent with one of the theme's gradients. */
export const Gradient = ({ name = 'brand', vertical }) => {
  const id = useId();
  const stops = useTheme().gradients[name];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      {/* On Android a shape sized in percent keeps its first size when the view changes. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={id}
            x1="0"
            y1="0"
            x2={vertical ? '0' : '1'}
            y2={vertical ? '1' : '0'}
          >
            {stops.map((color, at) => (
              <Stop
                key={at}
                offset={at / (stops.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
