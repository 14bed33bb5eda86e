import { isBlank, parseResult, splitIntoWords } from './cellValues';
import type { Table } from './findTable';
import { looksLikeDate } from './handInTimes';

const CONTENT_SAMPLE_SIZE = 200;
const MAX_HEADING_LENGTH = 400;

/** `result` is a column that is named after its assignment and holds marks, ticks or states. */
export type ColumnRole = 'state' | 'late' | 'onTime' | 'submittedAt' | 'dueAt' | 'mark' | 'result';

export type Column = {
  index: number;
  heading: string;
  role: ColumnRole;
  /** The part of the heading that names an assignment, as in "Cells - Status". May be empty. */
  assignmentName: string;
};

const HAND_IN =
  '(?:submitted|submission|handed in|hand in|turned in|completed|completion|received)';

// Matched against the end of a heading, in order.
const ROLE_SUFFIXES: [ColumnRole, string][] = [
  [
    'late',
    `(?:is |was |days |hours |minutes |${HAND_IN} )?(?:late|lateness|overdue|tardy)(?: submission| flag| status| work)?`,
  ],
  ['onTime', `(?:is |was |${HAND_IN} )?on time`],
  ['dueAt', '(?:date )?due(?: date| at| on| by)?|deadline'],
  ['submittedAt', `${HAND_IN} (?:at|on|date|time)|(?:date|time) ${HAND_IN}|timestamp`],
  ['state', `(?:${HAND_IN} )?(?:status|state)|(?:is )?${HAND_IN}|done|complete|progress|outcome`],
  ['mark', 'grade|marks?|score|points|result|percent(?:age)?'],
];

const ROLE_PATTERNS = ROLE_SUFFIXES.map(([role, suffix]) => ({
  role,
  pattern: new RegExp(
    `^(?:(.*?)[\\s_:(–—-]+)??(?:${suffix.replaceAll(' ', '[\\s_-]*')})[\\s?:*)]*(?:\\(.*\\))?$`,
    'i',
  ),
}));

const GENERIC_PREFIX = /^(assignment|homework|work|task|student)?$/i;

// Columns about the student or the gradebook, whose values can look like marks or states.
const IGNORED_HEADINGS = [
  /(^| )(id|identifier|sid|upn|uid)( number)?$/,
  /^(student |pupil |roll |admission |candidate |row )?(no|nr|num|number|index)$|^(row|unnamed \d+|column ?\d+)$/,
  /^((first|last|full|given|family|middle|preferred|student|pupil|user|sur|fore) ?)*(name|initials?)$|^(student|pupil)$/,
  /^(year|year group|grade level|level|class|form|group|set|section|period|house|room|term|age|gender|sex|phone|course|subject|teacher|attempts?|rank|attendance|absences)$/,
  /^(overall|total|average|avg|mean|sum)\b|\b(total|average)( real| percentage)?$|^(unposted )?(current|final|course) (grade|score|points|mark)$/,
  /\b(max|maximum)( grade| marks?| score| points)?$|\b(points possible|out of)$|\b(comments?|feedback|remarks?)$|^notes?$/,
  /^last (modified|downloaded)\b|^(enrol+ment|account|grading|marking|marking workflow) (status|state)$/,
];

/** Finds the columns that say something about homework, by their headings and their contents. */
export function classifyColumns(table: Table): Column[] {
  return table.headings.flatMap((heading, index) => {
    const words = splitIntoWords(heading);
    const isIgnored =
      words === '' ||
      heading.length > MAX_HEADING_LENGTH ||
      IGNORED_HEADINGS.some((pattern) => pattern.test(words));
    if (index === table.emailIndex || isIgnored) return [];
    return classifyColumn(heading, index, sampleValues(table, index)) ?? [];
  });
}

function classifyColumn(heading: string, index: number, values: string[]): Column | undefined {
  const holdsDates = values.some(looksLikeDate);

  for (const { role, pattern } of ROLE_PATTERNS) {
    const match = pattern.exec(heading);
    if (!match) continue;
    const prefix = match[1] ?? '';
    const assignmentName = GENERIC_PREFIX.test(prefix) ? '' : prefix;
    return {
      index,
      heading,
      assignmentName,
      role: role === 'state' && holdsDates ? 'submittedAt' : role,
    };
  }

  const resultCount = values.filter((value) => parseResult(value) ?? /^x$/i.test(value)).length;
  return resultCount >= values.length / 2
    ? { index, heading, assignmentName: heading, role: 'result' }
    : undefined;
}

export function sampleValues({ rows }: Table, columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (!isBlank(cell)) values.push(cell);
    if (values.length === CONTENT_SAMPLE_SIZE) break;
  }
  return values;
}
