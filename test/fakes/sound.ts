export const fakeSound = () => ({}); // PLACEHOLDER
