export const listTileWords = {
  names: { shopping: 'Shopping', todo: 'To-Do' },
  none: { shopping: 'Nothing to buy', todo: 'Nothing to do' },
  overdue: 'Overdue',
  invite: 'Tap to add something',
};
