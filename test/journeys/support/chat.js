/** Goes from any tab to the chat of the member's one upcoming group. */
export const openChat = async phone => {
  await phone.getByRole('tab', { name: phone.t('tabs.MyGroups') }).click();
  await phone
    .getByRole('button', { name: phone.t('groups:mine.chat', { preview: '' }) })
    .click();
  const rows = phone.getByTestId('message-row');
  await rows.first().waitFor();
  return {
    rows,
    box: phone.getByRole('textbox', { name: phone.t('chat:message') }),
    send: phone.button(phone.t('chat:send')),
    card: phone.getByRole('region', { name: phone.t('meetup:title') }),
    bubble: text => rows.getByText(text, { exact: true }),
  };
};
