export const CATEGORIES = [
  'concert',
  'festival',
  'fan_activity',
  'entertainment',
];

const CATEGORY_NAMES = {
  concert: { ja: 'ライブ', en: 'Concert' },
  festival: { ja: 'フェス', en: 'Festival' },
  fan_activity: { ja: '推し活', en: 'Fan activity' },
  entertainment: { ja: 'エンタメ', en: 'Entertainment' },
};

export const categoryName = (category, language) =>
  CATEGORY_NAMES[category][language];
