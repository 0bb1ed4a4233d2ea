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
    {
      d: 'M48 21V52M21.5 31L30.8 54.5M74.5 31L65.2 54.5',
      width: 18,
      opacity: 0.16,
    },
    {
      d: 'M48 21V52M21.5 31L30.8 54.5M74.5 31L65.2 54.5',
      width: 11,
      opacity: 1,
    },
    {
      d: 'M48 63V76M34.9 64.8L39.3 76M61.1 64.8L56.7 76',
      width: 6,
      opacity: 0.8,
    },
  ],
};
