export default {
  lead: "Nicknames, artist tags and group notes can't contain these. Chat isn't scanned.",
  listTitle: 'On the list',
  formTitle: 'Add a word',
  word: 'Word',
  hint: "Width, case, kana and spacing don't matter. It also matches inside longer words, so avoid short ones.",
  add: 'Add',
  added: 'Word added',
  removed: 'Word removed',
  empty: {
    title: 'No refused words',
    body: 'Add those that keep turning up in reports.',
  },
};
