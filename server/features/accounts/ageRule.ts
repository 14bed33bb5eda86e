import type { BirthDate } from '../../../contract/accounts';
import { MINIMUM_AGE } from '../../../contract/limits';

const MAXIMUM_AGE = 120;
const JANUARY = 1;

export type AgeDecision =
  | { outcome: 'passed' | 'month_needed' | 'impossible' }
  | { outcome: 'blocked'; eligibleOn: string };

/** In the year of the 13th birthday, a user passes once the birth month is over. Uses UTC. */
export function decideAge({ birthYear, birthMonth }: BirthDate, now: Date): AgeDecision {
  const ageThisYear = now.getUTCFullYear() - birthYear;
  if (ageThisYear < 0 || ageThisYear > MAXIMUM_AGE) return { outcome: 'impossible' };
  if (ageThisYear > MINIMUM_AGE) return { outcome: 'passed' };
  if (ageThisYear === MINIMUM_AGE && birthMonth === undefined) return { outcome: 'month_needed' };

  // Date.UTC counts months from 0, so a 1-based birth month selects the month after it.
  const eligibleFrom = new Date(Date.UTC(birthYear + MINIMUM_AGE, birthMonth ?? JANUARY, 1));
  if (now >= eligibleFrom) return { outcome: 'passed' };
  return { outcome: 'blocked', eligibleOn: eligibleFrom.toISOString().slice(0, 10) };
}
