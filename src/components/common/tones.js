/** The theme's colours for each tone of Tag and Banner. */
export const TONES = {
  neutral: { ink: 'secondary', tint: 'fill' },
  accent: { ink: 'accent', tint: 'blush' },
  violet: { ink: 'violet', tint: 'lilac' },
  success: { ink: 'success', tint: 'successTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
};
