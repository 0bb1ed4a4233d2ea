export default {
  lead: "An alias finds all of an artist's events, and matches members' favourites.",
  search: 'Search by name or alias',
  name: 'Artist',
  nameHint: 'As it is written in listings.',
  aliases: 'Aliases',
  aliasesHint:
    'Readings, nicknames and other spellings. Press Enter after each.',
  noAliases: 'None yet',
  eventCount: 'Events',
  actions: 'Actions',
  add: 'Add artist',
  edit: 'Edit aliases',
  saved: 'Aliases saved',
  none: 'No artists yet',
  noMatch: 'No artist has that name',
  noneHint: 'Artists appear here once an event lists them.',
};
