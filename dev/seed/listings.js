import { HOUR, inJapan } from '@genchi/domain/time';

const VENUES = {
  tokyoDome: ['東京ドーム', 'tokyo'],
  budokan: ['日本武道館', 'tokyo'],
  shibuya: ['渋谷 LANTERN', 'tokyo'],
  ikebukuro: ['池袋 カフェ・ルーチェ', 'tokyo'],
  shinjuku: ['新宿みなも劇場', 'tokyo'],
  yokohama: ['横浜アリーナ', 'kanagawa'],
  saitama: ['さいたまスーパーアリーナ', 'saitama'],
  makuhari: ['幕張メッセ', 'chiba'],
  osakaHall: ['大阪城ホール', 'osaka'],
  namba: ['なんば ひなた座', 'osaka'],
  kyoto: ['京都 燈ホール', 'kyoto'],
  kobe: ['神戸ワールド記念ホール', 'hyogo'],
  nagoya: ['ポートメッセなごや', 'aichi'],
  fukuoka: ['福岡ドーム', 'fukuoka'],
  tenjin: ['天神 BEAT HARBOR', 'fukuoka'],
  sapporo: ['真駒内アイスアリーナ', 'hokkaido'],
  sendai: ['仙台サンプラザホール', 'miyagi'],
  hiroshima: ['広島グリーンアリーナ', 'hiroshima'],
  ginowan: ['宜野湾海浜公園 屋外劇場', 'okinawa'],
};

export const ARTIST_ALIASES = {
  'Blue Comet': ['ブルーコメット', 'ブルコメ'],
  星屑シロップ: ['ほしくずしろっぷ', 'ほしシロ'],
  LUMINA9: ['ルミナイン', '루미나인'],
};

// Each date is "venue, days from today, starting hour". Every artist is invented.
const TOURS = [
  [
    'concert',
    'Blue Comet DOME TOUR “Perihelion”',
    'Blue Comet',
    'ペリヘリオン ロック',
    3,
    'tokyoDome 5 18, tokyoDome 6 16, osakaHall 19 18, nagoya 26 18, fukuoka 40 17, sapporo 54 17',
  ],
  [
    'concert',
    '星屑シロップ 全国ツアー「またたき」',
    '星屑シロップ',
    'アイドル',
    2.5,
    'budokan 4 18, yokohama 12 17, kobe 20 17, sendai 33 18, hiroshima 47 17',
  ],
  [
    'concert',
    'LUMINA9 JAPAN TOUR: PRISM',
    'LUMINA9',
    'K-POP',
    3,
    'saitama 8 18, saitama 9 16, osakaHall 22 18, fukuoka 36 17, nagoya 43 17',
  ],
  [
    'concert',
    '黒薔薇ノクターン 単独公演「月蝕」',
    '黒薔薇ノクターン',
    'くろばら V系',
    2,
    'shibuya 3 19, kyoto 16 18, tenjin 30 18, sendai 44 18',
  ],
  [
    'concert',
    'ヨアケマエ ホールツアー「薄明」',
    'ヨアケマエ',
    'Yoakemae',
    2,
    'shibuya 1 19, kyoto 10 18, sendai 24 18, sapporo 38 18',
  ],
  [
    'concert',
    '天音ひかり アニソンライブ',
    '天音ひかり',
    'あまねひかり anime songs',
    2.5,
    'yokohama 7 17, kobe 28 17, nagoya 49 17',
  ],
  [
    'concert',
    'The Paper Lanterns Live in Japan',
    'The Paper Lanterns',
    'ペーパーランタンズ',
    2,
    'budokan 14 19, osakaHall 15 19, tenjin 17 19',
  ],
  [
    'festival',
    'SORAOTO FESTIVAL',
    'Blue Comet、ヨアケマエ、The Paper Lanterns',
    'ソラオト',
    10,
    'makuhari 30 11, makuhari 31 11, makuhari 32 11',
  ],
  [
    'festival',
    'きらめきアイドル博',
    '星屑シロップ、LUMINA9、ぱすてる前線',
    'きらはく',
    9,
    'nagoya 23 11, nagoya 24 11',
  ],
  [
    'festival',
    'うみかぜ音楽祭',
    'ヨアケマエ、天音ひかり',
    'Umikaze',
    8,
    'ginowan 58 12, ginowan 59 12',
  ],
  [
    'festival',
    'MIDNIGHT ORBIT オールナイト',
    'DJ Café Étoile',
    'ミッドナイトオービット',
    7,
    'shibuya 11 22, tenjin 25 22',
  ],
  [
    'fan_activity',
    'Blue Comet ツアーグッズ先行販売',
    'Blue Comet',
    '物販',
    5,
    'tokyoDome 5 7, osakaHall 19 7',
  ],
  [
    'fan_activity',
    '星屑シロップ コラボカフェ',
    '星屑シロップ',
    'アイドル',
    9,
    'ikebukuro 1 11, ikebukuro 2 11, ikebukuro 3 11, ikebukuro 4 11',
  ],
  [
    'fan_activity',
    'LUMINA9 ソア センイルカフェ',
    'LUMINA9',
    '誕生日 生誕祭',
    7,
    'ikebukuro 13 12, tenjin 13 12',
  ],
  [
    'entertainment',
    'おでんとラムネ 単独ライブ「だし」',
    'おでんとラムネ',
    'お笑い 漫才',
    1.5,
    'namba 6 14, namba 6 18, shinjuku 18 19, tenjin 27 19',
  ],
  [
    'entertainment',
    '舞台『銀河鉄道の朝』',
    '劇団こもれび',
    '演劇 2.5次元',
    3,
    'shinjuku 9 13, shinjuku 9 18, kyoto 21 13',
  ],
  [
    'entertainment',
    '劇場版『ネオン探偵団』応援上映',
    'ネオン探偵団',
    '映画 アニメ',
    2,
    'shinjuku 2 19, namba 16 19',
  ],
  [
    'entertainment',
    '天音ひかり縛りカラオケ会',
    '天音ひかり',
    'karaoke',
    3,
    'shibuya 10 14, namba 35 14',
  ],
];

export const listingsFrom = now =>
  TOURS.flatMap(([category, title, artists, keywords, hours, dates]) =>
    dates.split(', ').map(date => {
      const [venue, days, hour] = date.split(' ');
      const [venueName, area] = VENUES[venue];
      const start = inJapan(now)
        .startOf('day')
        .add(days, 'days')
        .add(hour, 'hours')
        .valueOf();
      return {
        title,
        category,
        artistNames: artists.split('、'),
        keywords: keywords.split(' '),
        venueName,
        area,
        startsAt: new Date(start).toJSON(),
        endsAt: new Date(start + hours * HOUR).toJSON(),
      };
    }),
  );
