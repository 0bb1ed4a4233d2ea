import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { ART } from '../../constants/artPalette';
import { times } from './dice';
import { Beam, Firework, Place, Sparkle, Stroke } from './parts';

// Each motif is drawn around the middle of the picture, which is all that a square thumbnail shows.

const STAR = 'M0-20L6-7 20-6 9.5 4 12.5 18 0 11-12.5 18-9.5 4-20-6-6-7Z';

const spotlights = (dice, lights) => {
  const fan = dice.pick([-15, 13, 19]);
  return times(7, at => (
    <Place key={at} x={(at - 3) * 38} y={-48}>
      <Beam
        color={lights[at % 2]}
        length={135}
        spread={24}
        turn={(at - 3) * fan}
      />
      <Circle r={10} fill={lights[at % 2]} opacity={0.3} />
      <Circle r={5} fill={ART.white} />
    </Place>
  ));
};

const levels = (dice, lights) =>
  times(23, at => (
    <Stroke
      key={at}
      d={`M${(at - 11) * 14} 60V${dice.between(-50, 0) + Math.abs(at - 11) * 3}`}
      color={lights[at % 3 ? 0 : 1]}
      width={8}
      opacity={1 - Math.abs(at - 11) / 14}
    />
  ));

const halo = (dice, lights) => (
  <Place y={-8}>
    {times(6, at => (
      <Circle
        key={at}
        r={38 + at * 22}
        fill="none"
        stroke={lights[at % 2]}
        strokeWidth={9 - at}
        opacity={0.75 / (at + 1)}
      />
    ))}
    <Place turn={dice.between(-18, 18)} zoom={1.2}>
      <Path d={STAR} fill={ART.cream} />
    </Place>
  </Place>
);

const fireworks = (dice, lights) =>
  [-118, -56, 6, 68, 124].map((x, at) => (
    <Firework
      key={x}
      x={x}
      y={at === 2 ? -14 : dice.between(-42, 12)}
      zoom={at === 2 ? 1.15 : dice.between(45, 75) / 100}
      color={lights[at % 2]}
    />
  ));

const sunsetStage = (dice, lights) => (
  <>
    <Place x={dice.between(-24, 24)} y={10}>
      <Circle r={56} fill={lights[0]} opacity={0.2} />
      <Circle r={38} fill={lights[0]} />
    </Place>
    <Path
      d="M-160 30L-105-2-50 34-15 20 30 40 95 4 160 36V80H-160Z"
      fill={ART.night}
      opacity={0.45}
    />
    {times(17, at => (
      <Place
        key={at}
        x={(at - 8) * 19}
        y={-48 - (at - 8) ** 2 * 0.4}
        turn={(8 - at) * 2.4}
      >
        <Path d="M-9 0H9L0 15Z" fill={[ART.cream, ...lights][at % 3]} />
      </Place>
    ))}
  </>
);

const cheeringFans = (dice, lights) =>
  [-2, 2, -1, 1, 0].map(at => (
    <Place
      key={at}
      x={at * 56}
      y={-12 + Math.abs(at) * 14}
      turn={at * 13 + dice.between(-8, 8)}
      zoom={at ? 0.75 : 1.1}
    >
      <Stroke d="M0 20V70" color={ART.cream} width={7} />
      <Ellipse
        rx={33}
        ry={30}
        fill={ART.night}
        stroke={at % 2 ? lights[1] : ART.cream}
        strokeWidth={4}
      />
      <Path d={STAR} fill={lights[Math.abs(at % 2)]} />
    </Place>
  ));

const creamSodas = (dice, lights) =>
  [-2, 2, -1, 1, 0].map(at => (
    <Place
      key={at}
      x={at * 58}
      y={at ? 6 : -4}
      turn={dice.between(-9, 9)}
      zoom={at ? 0.75 : 1.05}
    >
      <Stroke d="M8-10L19-42H27" color={ART.white} width={3} />
      <Circle cy={-20} r={15} fill={ART.cream} />
      <Circle cx={-7} cy={-36} r={5} fill={ART.pink} />
      <Path
        d="M-21-18H21L16 34Q15 40 9 40H-9Q-15 40-16 34Z"
        fill={lights[Math.abs(at % 2)]}
      />
      <Stroke
        d="M-12-8L-9 26M5 2V2.1M9 14V14.1M2 24V24.1"
        color={ART.white}
        width={4}
        opacity={0.7}
      />
    </Place>
  ));

const curtainCall = (_dice, lights) => (
  <>
    <Beam y={-110} color={lights[0]} length={230} spread={75} />
    <Stroke
      d="M0 8V70M-17-16V-10A17 17 0 0 0 17-10V-16"
      color={ART.cream}
      width={4}
    />
    <Rect x={-11} y={-40} width={22} height={40} rx={11} fill={ART.cream} />
    <Stroke d="M-5-29H5M-5-22H5M-5-15H5" opacity={0.45} />
    {[-1, 1].flatMap(side =>
      times(4, at => (
        <Path
          key={`${side} ${at}`}
          d={`M${side * (18 + at * 34)}-80Q${side * (34 + at * 28)} 0 ${side * (92 + at * 16)} 26V80H${side * 160}V-80Z`}
          fill={ART.ink}
          opacity={0.2}
        />
      )),
    )}
  </>
);

const marquee = (dice, lights) => (
  <Place y={-10} turn={dice.between(-8, 8)}>
    {times(12, at => (
      <Place key={at} turn={at * 30}>
        <Path d="M0 0L-26 200H26Z" fill={lights[1]} opacity={0.16} />
      </Place>
    ))}
    <Rect x={-52} y={-35} width={104} height={70} rx={16} fill={ART.night} />
    <Rect
      x={-44}
      y={-27}
      width={88}
      height={54}
      rx={10}
      fill="none"
      stroke={ART.cream}
      strokeWidth={5}
      strokeLinecap="round"
      strokeDasharray="0.1 11"
    />
    <Place zoom={0.9}>
      <Path d={STAR} fill={lights[0]} />
    </Place>
    <Sparkle x={-29} color={lights[1]} />
    <Sparkle x={29} color={lights[1]} />
  </Place>
);

export const MOTIFS = {
  concert: [spotlights, levels, halo],
  festival: [fireworks, sunsetStage],
  fan_activity: [cheeringFans, creamSodas],
  entertainment: [curtainCall, marquee],
};
