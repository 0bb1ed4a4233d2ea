import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { ART } from '../../constants/artPalette';
import { Mascot } from './mascots';
import { Beam, Firework, Penlight, Place, Sparkle, Stroke } from './parts';

// Each scene is drawn around the middle of a 200-unit disc.

const Find = () => (
  <>
    <Beam
      x={-30}
      y={30}
      turn={152}
      color={ART.yellow}
      length={140}
      spread={24}
    />
    <Beam x={30} y={30} turn={208} color={ART.sky} length={140} spread={24} />
    <Path d="M-70 40Q-58 0 0 0T70 40Z" fill={ART.cream} />
    <Stroke d="M-38 40Q-30 8 0 1Q30 8 38 40M0 1V40" color={ART.blush} />
    <Rect x={-76} y={38} width={152} height={30} rx={5} fill={ART.dusk} />
    <Stroke
      d="M-60 52H-46M-33 52H-19M-7 52H7M19 52H33M46 52H60"
      color={ART.yellow}
      width={6}
    />
    <Rect x={-100} y={66} width={200} height={34} fill={ART.night} />
    <Path
      d="M0-8C-10-22-23-32-23-48A23 23 0 0 1 23-48C23-32 10-22 0-8Z"
      fill={ART.white}
    />
    <Sparkle y={-48} zoom={2.3} color={ART.coral} />
    <Penlight x={-30} y={100} turn={-18} zoom={0.7} color={ART.mint} />
    <Penlight y={100} zoom={0.7} color={ART.pink} />
    <Penlight x={30} y={100} turn={18} zoom={0.7} color={ART.sky} />
  </>
);

const Gather = () => (
  <>
    <Beam
      x={-40}
      y={-105}
      turn={-14}
      color={ART.blush}
      length={170}
      spread={40}
    />
    <Beam
      x={40}
      y={-105}
      turn={14}
      color={ART.yellow}
      length={170}
      spread={40}
    />
    <Mascot preset={2} x={-29} y={-4} zoom={0.75} light={ART.mint} leftHanded />
    <Mascot preset={4} x={29} y={-4} zoom={0.75} light={ART.sky} />
    <Mascot preset={1} x={-53} y={43} zoom={0.8} turn={-6} />
    <Mascot preset={7} x={53} y={43} zoom={0.8} turn={6} />
    <Mascot preset={0} y={50} zoom={0.88} />
  </>
);

const Meet = () => (
  <>
    <Firework y={-54} zoom={0.85} color={ART.yellow} />
    <Firework x={-56} y={-42} zoom={0.45} color={ART.mint} />
    <Firework x={56} y={-42} zoom={0.45} color={ART.pink} />
    <Mascot
      preset={5}
      x={-46}
      y={36}
      zoom={0.75}
      light={ART.yellow}
      leftHanded
    />
    <Mascot preset={1} x={46} y={36} zoom={0.75} light={ART.mint} />
    <Mascot preset={3} y={44} zoom={0.88} />
  </>
);

const Empty = () => (
  <>
    <Rect x={-100} y={48} width={200} height={52} fill={ART.night} />
    <Beam y={-110} color={ART.cream} length={210} spread={66} />
    <Ellipse cy={60} rx={54} ry={10} fill={ART.cream} opacity={0.3} />
    <Penlight x={-16} y={46} turn={-24} zoom={1.4} color={ART.mint} />
    <Penlight x={16} y={46} turn={24} zoom={1.4} color={ART.sky} />
    <Penlight y={43} zoom={1.6} color={ART.yellow} />
  </>
);

const Offline = () => (
  <>
    <Stroke
      d="M-11-34V-48M9-34V-60M29-34V-72"
      color={ART.white}
      width={11}
      opacity={0.25}
    />
    <Stroke d="M-31-34V-38" color={ART.yellow} width={11} />
    <Mascot preset={5} x={-4} y={34} zoom={1.2} light={ART.yellow} />
  </>
);

const Fault = () => (
  <>
    <Circle cx={34} cy={-46} r={26} fill={ART.yellow} />
    <Stroke d="M34-59V-45M34-33V-32.9" width={7} />
    <Mascot preset={1} x={-10} y={30} zoom={1.25} turn={-9} />
    <Path d="M36 4Q46 19 36 20T36 4Z" fill={ART.sky} />
  </>
);

const Bubble = ({ color, ...place }) => (
  <Place {...place}>
    <Path
      d="M-14-16H14A16 16 0 0 1 14 16H7L0 24-7 16H-14A16 16 0 0 1-14-16Z"
      fill={color}
    />
    <Stroke d="M-12 0h0.1M0 0h0.1M12 0h0.1" color={ART.dusk} width={6} />
  </Place>
);

const Chat = () => (
  <>
    <Bubble x={-52} y={-20} zoom={0.75} turn={-8} color={ART.yellow} />
    <Bubble x={52} y={-20} zoom={0.75} turn={8} color={ART.mint} />
    <Bubble y={-46} zoom={1.1} color={ART.white} />
    <Mascot preset={4} x={-51} y={38} zoom={0.8} />
    <Mascot preset={7} x={51} y={38} zoom={0.8} />
    <Mascot preset={0} y={44} zoom={0.9} />
  </>
);

const Inbox = () => (
  <Place turn={12}>
    <Circle cy={40} r={12} fill={ART.cream} />
    <Circle cy={-48} r={7} fill={ART.yellow} />
    <Path
      d="M-42 36Q-50 36-44 27Q-34 14-34-10A34 36 0 0 1 34-10Q34 14 44 27Q50 36 42 36Z"
      fill={ART.yellow}
    />
    <Stroke d="M-19 0Q-14 6-9 0M9 0Q14 6 19 0M-3 14Q0 17 3 14" width={3} />
  </Place>
);

const BankCard = () => (
  <Place turn={-9}>
    <Rect
      x={-52}
      y={-46}
      width={116}
      height={74}
      rx={12}
      fill={ART.pink}
      opacity={0.6}
    />
    <Rect x={-62} y={-34} width={120} height={76} rx={12} fill={ART.cream} />
    <Rect x={-47} y={-15} width={24} height={18} rx={4} fill={ART.yellow} />
    <Stroke
      d="M-45 22H-31M-21 22H-7M3 22H17M27 22H41"
      color={ART.dusk}
      width={5}
    />
    <Sparkle x={35} y={-12} zoom={2} color={ART.coral} />
  </Place>
);

const Shield = () => (
  <>
    <Path
      d="M0-62Q24-46 50-44V0Q50 44 0 66Q-50 44-50 0V-44Q-24-46 0-62Z"
      fill={ART.cream}
    />
    <Path d="M0-62Q24-46 50-44V0Q50 44 0 66Z" fill={ART.blush} />
    <Stroke d="M-21 2L-6 17 23-16" color={ART.coral} width={11} />
  </>
);

export const SCENES = {
  find: { Scene: Find, horizon: ART.coral },
  gather: { Scene: Gather, horizon: ART.pink },
  meet: { Scene: Meet, horizon: ART.plum },
  empty: { Scene: Empty, horizon: ART.coral },
  offline: { Scene: Offline, horizon: ART.lilac },
  error: { Scene: Fault, horizon: ART.pink },
  chat: { Scene: Chat, horizon: ART.coral },
  inbox: { Scene: Inbox, horizon: ART.coral },
  card: { Scene: BankCard, horizon: ART.coral },
  shield: { Scene: Shield, horizon: ART.coral },
};
