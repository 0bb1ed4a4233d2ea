import { AVATAR } from '@genchi/domain/limits';
import { signUp } from '../../test/support/people.js';

export const OPERATOR_EMAIL = 'operator@genchi.test';

const MEMBERS = {
  mio: ['みお', 'tokyo', 'Blue Comet', 'ヨアケマエ'],
  haru: ['はるき', 'kanagawa', 'Blue Comet', 'The Paper Lanterns'],
  yuzu: ['ゆずぽん', 'saitama', '星屑シロップ', 'Blue Comet'],
  emma: ['Emma', 'tokyo', 'LUMINA9', 'Blue Comet'],
  ren: ['れん', 'chiba', '黒薔薇ノクターン'],
  kana: ['かなで', 'osaka', 'LUMINA9', '天音ひかり'],
  sora: ['そらまめ', 'tokyo', '星屑シロップ'],
  taku: ['たくみ', 'fukuoka', 'Blue Comet', 'おでんとラムネ'],
  nao: ['なお🎧', 'aichi', 'ヨアケマエ', 'DJ Café Étoile'],
  jun: ['ジュン', 'kyoto', '劇団こもれび', 'LUMINA9'],
};

/** Signs each member up as `<name>@genchi.test`, and gives them by name. */
export const seedMembers = async server => {
  const members = {};
  for (const [
    name,
    [nickname, homeArea, ...favouriteArtists],
  ] of Object.entries(MEMBERS)) {
    members[name] = await signUp(server, {
      email: `${name}@genchi.test`,
      avatarPreset: Object.keys(members).length % AVATAR.presets,
      language: name === 'emma' ? 'en' : 'ja',
      nickname,
      homeArea,
      favouriteArtists,
    });
  }
  return members;
};
