export const fakePhotos = () => ({}); // PLACEHOLDER
