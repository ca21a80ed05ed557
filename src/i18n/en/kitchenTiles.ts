/** What Home and the slide show say about chores and dinners. Their screens' words load later. */
export const kitchenTileWords = {
  tonight: 'Tonight',
  dinnerTonight: (name: string): string => `Tonight: ${name}`,
  planDinner: 'Plan dinner',
  dinnerLabel: (name: string | undefined): string => `Dinners. Tonight: ${name ?? 'Plan dinner'}`,
  chores: 'Chores',
  noChores: 'None today',
  allDone: 'All done',
  progress: (name: string, done: number, total: number): string => `${name}: ${done} of ${total} done`,
};
