export const safetyTables = {};
