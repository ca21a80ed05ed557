export const fakeFiles = () => ({}); // PLACEHOLDER
