import { startGroup } from '../../support/groups.js';
import { signUp } from '../../support/people.js';

const NICKNAMES = {
  ja: ['みお', 'はるき', 'すず', 'あおい', 'こはる', 'Ren'],
  en: ['Mio', 'Haruki', 'Suzu', 'Aoi', 'Koharu', 'Ren'],
};

/** Profiles for the people in a scene, each with a name and a face of their own. */
export const fansIn = language =>
  NICKNAMES[language].map((nickname, avatarPreset) => ({
    nickname,
    avatarPreset,
    language,
  }));

/** A group of these profiles, started by the first. */
export const gatherFans = async (server, profiles, event, plan) => {
  const members = await Promise.all(
    profiles.map(profile => signUp(server, profile)),
  );
  const group = await startGroup(members[0], event, plan);
  for (const member of members.slice(1)) {
    await member.must.post(`/groups/${group.id}/join`);
  }
  return { group, members };
};
