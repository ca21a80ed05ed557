export const dinnerTables = {};
