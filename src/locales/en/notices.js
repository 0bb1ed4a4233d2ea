export const notices = {
  title: 'Notices',
  new: 'New',
  empty: {
    title: 'Nothing yet',
    message: 'Join a group, and news about it will arrive here.',
  },
};
