const REGION_TABLE = [
  {
    id: 'hokkaido_tohoku',
    name: { ja: '北海道・東北', en: 'Hokkaido & Tohoku' },
    japaneseNames: {
      hokkaido: '北海道',
      aomori: '青森県',
      iwate: '岩手県',
      miyagi: '宮城県',
      akita: '秋田県',
      yamagata: '山形県',
      fukushima: '福島県',
    },
  },
  {
    id: 'kanto',
    name: { ja: '関東', en: 'Kanto' },
    japaneseNames: {
      ibaraki: '茨城県',
      tochigi: '栃木県',
      gunma: '群馬県',
      saitama: '埼玉県',
      chiba: '千葉県',
      tokyo: '東京都',
      kanagawa: '神奈川県',
    },
  },
  {
    id: 'chubu',
    name: { ja: '中部', en: 'Chubu' },
    japaneseNames: {
      niigata: '新潟県',
      toyama: '富山県',
      ishikawa: '石川県',
      fukui: '福井県',
      yamanashi: '山梨県',
      nagano: '長野県',
      gifu: '岐阜県',
      shizuoka: '静岡県',
      aichi: '愛知県',
    },
  },
  {
    id: 'kansai',
    name: { ja: '関西', en: 'Kansai' },
    japaneseNames: {
      mie: '三重県',
      shiga: '滋賀県',
      kyoto: '京都府',
      osaka: '大阪府',
      hyogo: '兵庫県',
      nara: '奈良県',
      wakayama: '和歌山県',
    },
  },
  {
    id: 'chugoku',
    name: { ja: '中国', en: 'Chugoku' },
    japaneseNames: {
      tottori: '鳥取県',
      shimane: '島根県',
      okayama: '岡山県',
      hiroshima: '広島県',
      yamaguchi: '山口県',
    },
  },
  {
    id: 'shikoku',
    name: { ja: '四国', en: 'Shikoku' },
    japaneseNames: {
      tokushima: '徳島県',
      kagawa: '香川県',
      ehime: '愛媛県',
      kochi: '高知県',
    },
  },
  {
    id: 'kyushu_okinawa',
    name: { ja: '九州・沖縄', en: 'Kyushu & Okinawa' },
    japaneseNames: {
      fukuoka: '福岡県',
      saga: '佐賀県',
      nagasaki: '長崎県',
      kumamoto: '熊本県',
      oita: '大分県',
      miyazaki: '宮崎県',
      kagoshima: '鹿児島県',
      okinawa: '沖縄県',
    },
  },
];

const JAPANESE_NAMES = Object.assign(
  {},
  ...REGION_TABLE.map(region => region.japaneseNames),
);

/** An area is a prefecture, named in lower-case romaji. */
export const AREAS = Object.keys(JAPANESE_NAMES);

export const REGIONS = REGION_TABLE.map(({ id, name, japaneseNames }) => ({
  id,
  name,
  areas: Object.keys(japaneseNames),
}));

export const areaName = (area, language) =>
  language === 'ja'
    ? JAPANESE_NAMES[area]
    : area[0].toUpperCase() + area.slice(1);
