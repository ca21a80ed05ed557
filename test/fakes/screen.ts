export const fakeScreen = () => ({}); // PLACEHOLDER
