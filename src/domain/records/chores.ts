export const choreTables = {};
