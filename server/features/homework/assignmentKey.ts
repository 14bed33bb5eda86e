import { normalizeText } from '../../../contract/text';

/** Two assignment names with the same key are one assignment. */
export function getAssignmentKey(name: string): string {
  return normalizeText(name).toLowerCase();
}
