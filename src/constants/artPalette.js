/** Drawings keep their colours in both themes, as a photograph would. */
export const ART = {
  white: '#FFFFFF',
  cream: '#FFF6EA',
  blush: '#FFD6DE',
  pink: '#FF8FAB',
  coral: '#E94057',
  orange: '#FF9A4D',
  yellow: '#FFD45E',
  cocoa: '#C08457',
  lime: '#A8E06E',
  mint: '#62E0B8',
  teal: '#1E9E9A',
  sky: '#6CC8FF',
  blue: '#3D5BD9',
  lilac: '#BBA4FF',
  plum: '#8A2387',
  dusk: '#4A2678',
  night: '#241442',
  ink: '#160C2B',
};

/** A lighting plan for event artwork: the sky from top to horizon, and two lights that show against it. */
export const LIGHTING_PLANS = [
  { top: ART.plum, horizon: ART.coral, lights: [ART.yellow, ART.blush] },
  { top: ART.night, horizon: ART.blue, lights: [ART.sky, ART.pink] },
  { top: ART.coral, horizon: ART.orange, lights: [ART.cream, ART.yellow] },
  { top: '#0D3B4F', horizon: ART.teal, lights: [ART.mint, ART.yellow] },
  { top: ART.dusk, horizon: '#9B5DE5', lights: [ART.pink, ART.sky] },
  { top: ART.blue, horizon: '#F5789F', lights: [ART.cream, ART.mint] },
  { top: '#3A0A26', horizon: '#C2244A', lights: [ART.orange, ART.blush] },
  { top: '#1366C4', horizon: '#43C3D9', lights: [ART.yellow, ART.white] },
  { top: '#5B2A86', horizon: '#F2793F', lights: [ART.yellow, ART.lilac] },
];

export const AVATAR_BACKGROUNDS = [
  '#FF8FA3',
  '#7FCBFF',
  '#FFD45E',
  '#74DDB9',
  '#A98BFA',
  '#FFB27A',
  '#4B4FB8',
  '#2FA8A3',
];
