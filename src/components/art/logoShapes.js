/**
 * Three penlights raised from one spot, on a 96-unit square. Each stroke has round ends.
 * App icons are rendered from this file by Node, so it imports nothing.
 */
export const LOGO = {
  size: 96,
  cornerRadius: 24,
  gradient: ['#E94057', '#8A2387'],
  color: '#FFFFFF',
  strokes: [
    { d: 'M48 21V49', width: 12, opacity: 1 },
    { d: 'M22.1 29.1L34.2 52', width: 12, opacity: 1 },
    { d: 'M73.9 29.1L61.8 52', width: 12, opacity: 1 },
    { d: 'M48 61.5V76M40 62.8L47 76M56 62.8L49 76', width: 6, opacity: 0.7 },
  ],
};
