import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { ART } from '../../constants/artPalette';
import { Penlight, Place, Sparkle, Stroke } from './parts';

const Mirrored = ({ children }) => (
  <>
    {children}
    <G transform="scale(-1 1)">{children}</G>
  </>
);

const Head = ({ color }) => <Ellipse rx={27} ry={23} fill={color} />;
const Eye = () => <Ellipse cx={10} rx={2.5} ry={3.1} fill={ART.night} />;
const HappyEye = () => <Stroke d="M6.5 1Q10-4 13.5 1" width={2.2} />;
const Cheek = () => (
  <Ellipse cx={17} cy={8} rx={4.2} ry={2.8} fill={ART.pink} opacity={0.8} />
);
const Whiskered = () => <Stroke d="M0 6Q0 10 2.5 10T5 8" width={1.7} />;
const Cheer = () => <Path d="M-5 7H5Q5 15 0 15T-5 7Z" fill={ART.coral} />;

const Rabbit = () => (
  <>
    <Mirrored>
      <Stroke d="M10-16L14-38" color={ART.white} width={14} />
      <Stroke d="M11.5-24L14-37" color={ART.blush} width={6} />
    </Mirrored>
    <Head color={ART.white} />
    <Mirrored>
      <Eye />
      <Cheek />
      <Whiskered />
    </Mirrored>
    <Sparkle x={22} y={-16} zoom={1.6} color={ART.yellow} />
  </>
);

const Cat = () => (
  <>
    <Mirrored>
      <Path d="M6-20L21-32Q24-33 24.5-30L26-6Z" fill={ART.orange} />
      <Path d="M14-20L21-26 22-14Z" fill={ART.cream} />
    </Mirrored>
    <Head color={ART.orange} />
    <Ellipse cy={11} rx={12} ry={9} fill={ART.cream} />
    <Stroke d="M0-20V-13M-6-19V-15M6-19V-15" color={ART.coral} width={2.4} />
    <Mirrored>
      <Eye />
      <Whiskered />
      <Stroke d="M19 5L30 3M19 10L29 12" width={1.3} />
    </Mirrored>
  </>
);

const Bear = () => (
  <>
    <Mirrored>
      <Circle cx={18} cy={-20} r={9} fill={ART.cocoa} />
      <Circle cx={18} cy={-20} r={4.5} fill={ART.cream} />
    </Mirrored>
    <Head color={ART.cocoa} />
    <Stroke d="M-28 0C-28-30 28-30 28 0" color={ART.dusk} width={4} />
    <Ellipse cy={9} rx={9} ry={7.5} fill={ART.cream} />
    <Ellipse cy={5.5} rx={3} ry={2.2} fill={ART.night} />
    <Mirrored>
      <HappyEye />
      <Whiskered />
      <Rect x={23} y={-8} width={10} height={20} rx={5} fill={ART.coral} />
    </Mirrored>
  </>
);

const Panda = () => (
  <>
    <Mirrored>
      <Circle cx={19} cy={-18} r={9} fill={ART.dusk} />
    </Mirrored>
    <Head color={ART.white} />
    <Mirrored>
      <Place x={11} turn={-25}>
        <Ellipse rx={6.5} ry={8} fill={ART.dusk} />
      </Place>
      <Sparkle x={10.5} y={-0.5} zoom={0.75} color={ART.yellow} />
    </Mirrored>
    <Ellipse cy={6} rx={2.8} ry={2} fill={ART.night} />
    <Place y={4.5} zoom={0.85}>
      <Cheer />
    </Place>
  </>
);

const Chick = () => (
  <>
    <Stroke d="M0-21V-30M-1-21L-7-28M1-21L7-28" color={ART.yellow} width={4} />
    <Head color={ART.yellow} />
    <Path d="M-19-17H19Q23-14 25.5-9H-25.5Q-23-14-19-17Z" fill={ART.white} />
    <Stroke d="M24-12L32-18M24-12L34-9" color={ART.white} width={4.5} />
    <Circle cy={-13} r={3} fill={ART.coral} />
    <Mirrored>
      <Eye />
      <Cheek />
    </Mirrored>
    <Path d="M-6 7Q0 1 6 7Q0 14-6 7Z" fill={ART.orange} />
  </>
);

const Penguin = () => (
  <>
    <Head color={ART.blue} />
    <Ellipse cy={10} rx={20} ry={12} fill={ART.white} />
    <Mirrored>
      <Ellipse cx={11} cy={2} rx={10} ry={12} fill={ART.white} />
    </Mirrored>
    <Mirrored>
      <Eye />
      <Cheek />
    </Mirrored>
    <Path d="M-5 6Q0 3 5 6L0 12Z" fill={ART.orange} />
    <Path d="M-19-16L-15-30Q0-35 15-30L19-16Z" fill={ART.cream} />
    <Stroke d="M-25-13Q0-22 25-13" color={ART.coral} width={5} />
  </>
);

const Fox = () => (
  <>
    <Mirrored>
      <Path d="M4-20L19-38Q22-39 23-36L26-6Z" fill={ART.cream} />
      <Path d="M12-20L20-30 22-15Z" fill={ART.coral} />
      <Path d="M22-8L34 9Q24 20 8 22Z" fill={ART.cream} />
    </Mirrored>
    <Head color={ART.cream} />
    <Path d="M0-19Q6-11 0-8Q-6-11 0-19Z" fill={ART.coral} />
    <Ellipse cy={6} rx={2.6} ry={2} fill={ART.night} />
    <Mirrored>
      <HappyEye />
      <Whiskered />
      <Stroke d="M17 7L26 5M16 12L24 12" color={ART.coral} width={2.4} />
    </Mirrored>
  </>
);

const Frog = () => (
  <>
    <Ellipse cy={2} rx={29} ry={21} fill={ART.lime} />
    <Mirrored>
      <Circle cx={14} cy={-16} r={11} fill={ART.lime} />
      <Circle cx={14} cy={-16} r={7} fill={ART.white} />
      <Circle cx={13} cy={-15.5} r={3.4} fill={ART.night} />
      <Place x={2} y={-4}>
        <Cheek />
      </Place>
    </Mirrored>
    <Path d="M-11 1H11Q9 14 0 14T-11 1Z" fill={ART.coral} />
  </>
);

/** In the order of a member's `avatarPreset`. */
const MASCOTS = [
  { Face: Rabbit, paw: ART.white, shirt: ART.plum, towel: ART.yellow },
  { Face: Cat, paw: ART.orange, shirt: ART.blue, towel: ART.white },
  { Face: Bear, paw: ART.cocoa, shirt: ART.teal, towel: ART.cream },
  { Face: Panda, paw: ART.white, shirt: ART.coral, towel: ART.yellow },
  { Face: Chick, paw: ART.yellow, shirt: ART.teal, towel: ART.white },
  { Face: Penguin, paw: ART.blue, shirt: ART.teal, towel: ART.yellow },
  { Face: Fox, paw: ART.cream, shirt: ART.coral, towel: ART.sky },
  { Face: Frog, paw: ART.lime, shirt: ART.cream, towel: ART.pink },
];

/** A fan in a tour shirt and towel, drawn around the middle of the face. With a `light` colour, they raise a penlight. */
export const Mascot = ({ preset, light, leftHanded, ...place }) => {
  const { Face, paw, shirt, towel } = MASCOTS[preset];
  return (
    <Place {...place}>
      {light && (
        <G transform={`scale(${leftHanded ? -1 : 1} 1)`}>
          <Stroke d="M18 38Q36 30 40 8" color={shirt} width={13} />
          <Stroke d="M33.5 12L45 14.5" color={light} width={4} />
          <Penlight x={41} y={-2} turn={12} color={light} />
          <Circle cx={40} cy={3} r={7} fill={paw} />
        </G>
      )}
      <Path d="M-30 90V46Q-28 19 0 19T30 46V90Z" fill={shirt} />
      <Mirrored>
        <Path d="M7 18H17L19 50H9Z" fill={towel} />
      </Mirrored>
      <Face />
    </Place>
  );
};
