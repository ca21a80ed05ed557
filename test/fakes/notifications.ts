export const fakeNotifications = () => ({}); // PLACEHOLDER
