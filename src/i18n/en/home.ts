export const homeWords = { wipe: 'Wipe' };
