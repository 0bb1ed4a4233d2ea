export const onboarding = {
  slides: {
    find: {
      title: 'ひとり参戦に、仲間を。',
      text: 'ライブ、フェス、推し活イベント。\n同じ現場に行く人が見つかります。',
    },
    gather: {
      title: '{{min}}〜{{max}}人の少人数で',
      text: '開演前だけ、終演後だけでもOK。\n月額なし、1イベント{{fee}}円です。',
    },
    meet: {
      title: '現地集合・現地解散',
      text: '待ち合わせはグループチャットで。\nその日かぎりの、気楽なつながりです。',
    },
  },
  start: 'メールアドレスではじめる',
  rules: 'Genchiのしくみとルール',
  audience: '{{age}}歳以上限定・出会い目的の利用は禁止です',
};
