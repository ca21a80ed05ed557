export const fakeShare = () => ({}); // PLACEHOLDER
