export const notices = {
  title: 'Notices',
  new: 'New',
  empty: {
    title: 'No notices yet',
    message: 'Join a group, and news about it will arrive here.',
  },
};
