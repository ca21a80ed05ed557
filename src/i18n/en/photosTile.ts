export const photoTileWords = { title: 'Photos', invite: 'Choose family photos' };
