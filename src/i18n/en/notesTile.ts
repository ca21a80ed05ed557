export const notesTileWords = {
  title: 'Notes',
  none: 'Tap to write one',
  nonePinned: 'Pin one to show it here',
  label: (shown: readonly string[]): string => `Notes: ${shown.filter(Boolean).join('; ')}`,
};
