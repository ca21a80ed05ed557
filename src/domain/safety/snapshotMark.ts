import { FIRST_UPKEEP, type Upkeep } from '../records/safety';

/**
 * The id of an `upkeep` record which says that the snapshot comes from this database, and has its date as
 * `lastBackupAt`. A snapshot with no such record has outlived its database.
 */
export const SNAPSHOT_MARK = 'snapshot';

export const markAt = (lastBackupAt: number | null): Upkeep => ({ ...FIRST_UPKEEP, id: SNAPSHOT_MARK, lastBackupAt });
