export const fakeCamera = () => ({}); // PLACEHOLDER
