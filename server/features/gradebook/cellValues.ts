import type { HandInStatus } from '../../../contract/homework';

const MAX_VALUE_LENGTH = 320;

// A bare address, a mailto: link, or "Name <address>".
const EMAIL_CELL = /^(?:[^<>@;|]*<|mailto:)?([^\s<>@,;|"]+@[^\s<>@,;|"]+\.[a-z]{2,})>?$/i;
const BLANK = /^(|[-–—.?]+|#?n\/?a|null|none|nan)$/i;
const TRUE = /^(y|yes|true|t|1([.,]0+)?|ja|oui|s[ií]|wahr|vrai|verdadero|[✓✔☑✅]\uFE0F?)$/i;
const FALSE = /^(n|no|false|f|0([.,]0+)?|nein|non|falsch|faux|falso|[✗✘❌☐]\uFE0F?)$/i;
const NUMERIC_MARK = /^[+-]?\d+([.,]\d+)? ?(%|pts?|points|(\/|out of) ?\d+([.,]\d+)?)?$/i;
const WORD_MARK = /^([a-f][+*-]?|graded|marked|pass(ed)?|fail(ed)?|merit|distinction)$/i;
const DURATION = /^[\d:., ]+(d|days?|h|hrs?|hours?|m|mins?|minutes?)?$/i;

const NOT_LATE_WORDS = /\bnot late\b/;
const LATE_WORDS = /\b(late|tardy|not on time|after (the )?(due date|deadline))\b/;
const MISSING_WORDS =
  /\b(not|no|never|nothing|\w+n t|missing|missed|absent|draft|assigned|created|new|reclaimed|reopened|unsubmitted|unfinished|incomplete|part(ly|ial|ially)|half|excused|exempt|outstanding|pending|in progress|started|viewed|to ?do|awaiting submission|nhi)\b/;
const OVERDUE_WORDS = /\b(overdue|past due)\b/;
const HANDED_IN_WORDS =
  /\b(turned ?in|handed ?in|(re)?submitted|returned|done|complete(d)?|finished|received|delivered|collected|on ?time|early|ok)\b/;
// These say whether the teacher has marked the work, not whether it was handed in.
const MARKING_PHRASES =
  /\b(not (yet )?(graded|marked|released)|pending (review|grading|marking))\b/g;

/** Lower-cases `text` and reduces it to words separated by single spaces. */
export function splitIntoWords(text: string): string {
  return text
    .replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function parseEmail(cell: string): string | undefined {
  if (cell.length > MAX_VALUE_LENGTH || !cell.includes('@')) return undefined;
  return EMAIL_CELL.exec(cell)?.[1]?.toLowerCase();
}

export function isBlank(cell: string): boolean {
  return BLANK.test(cell);
}

export function parseBoolean(cell: string): boolean | undefined {
  if (TRUE.test(cell)) return true;
  return FALSE.test(cell) ? false : undefined;
}

/** Reads everyday words for a state, such as "Handed in" or "Submitted - 2 hours late". */
export function parseStateWords(cell: string): HandInStatus | undefined {
  if (cell.length > MAX_VALUE_LENGTH) return undefined;
  const words = splitIntoWords(cell)
    .replace(MARKING_PHRASES, '')
    .replace(NOT_LATE_WORDS, 'on time');

  if (MISSING_WORDS.test(words.replace(LATE_WORDS, ''))) return 'missing';
  if (LATE_WORDS.test(words)) return 'late';
  if (OVERDUE_WORDS.test(words)) return HANDED_IN_WORDS.test(words) ? 'late' : 'missing';
  return HANDED_IN_WORDS.test(words) ? 'on_time' : undefined;
}

/** Reads a cell that holds a mark, a yes or no, or state words. */
export function parseResult(cell: string): HandInStatus | undefined {
  if (NUMERIC_MARK.test(cell) || WORD_MARK.test(cell)) return 'marked';
  return parseHandedIn(cell) ?? parseStateWords(cell);
}

export function parseHandedIn(cell: string): HandInStatus | undefined {
  const isHandedIn = parseBoolean(cell);
  if (isHandedIn === undefined) return undefined;
  return isHandedIn ? 'on_time' : 'missing';
}

/** Reads a "Late?" cell: a yes or no, a length of time, or state words. */
export function parseLateness(cell: string): boolean | undefined {
  if (DURATION.test(cell)) return /[1-9]/.test(cell);
  const state = parseStateWords(cell);
  return parseBoolean(cell) ?? (state && state !== 'on_time');
}
