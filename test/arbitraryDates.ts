import fc from 'fast-check';
import { fromDay, toDay } from '../src/domain/dates';

export const SEEDED = { seed: 20270310, numRuns: 300 };

export const someDate = (from = '2020-01-01', to = '2036-12-31') =>
  fc.integer({ min: toDay(from), max: toDay(to) }).map(fromDay);

/** Both sides of the date line, both hemispheres' summer time, and offsets that are not whole hours. */
export const someZone = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
