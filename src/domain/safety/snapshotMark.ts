/**
 * The id of an `upkeep` record which says that the snapshot comes from this database, and has its date as
 * `lastBackupAt`. A snapshot with no such record has outlived its database.
 */
export const SNAPSHOT_MARK = 'snapshot';
