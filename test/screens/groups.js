import { signUp } from '../support/people.js';

export const scenes = {
  'my-groups-empty': async ({ server, openPhone }) => {
    const phone = await openPhone({ member: await signUp(server) });
    await phone.getByRole('tab').nth(1).click();
    return phone;
  },
};
