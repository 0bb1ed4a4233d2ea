export const linkTo = group => `genchi://groups/${group.id}`;

export const joinOnScreen = async phone => {
  await phone.button(phone.t('groups:join')).click();
  await phone.button(phone.t('groups:fee.agreeAndJoin')).click();
};

export const openMyGroups = phone =>
  phone.getByRole('tab', { name: phone.t('tabs.MyGroups') }).click();

/** What the card processor says of each payment, in alphabetical order. */
export const ledgerStates = async server => {
  await server.drainJobs();
  return (await server.provider.ledger()).map(({ state }) => state).sort();
};

export const enterCard = async (phone, number) => {
  await phone.getByLabel('Card number').fill(number);
  await phone.button('Save card').click();
};
