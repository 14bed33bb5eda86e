import type { Page } from '../../../contract/common';
import { AUTO_HIDE_REPORT_COUNT } from '../../../contract/limits';
import type { ReportCase } from '../../../contract/moderation';
import type { ServerContext } from '../../context';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { buildPage, NEWEST_CURSOR, OLDEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';

type CaseListRow = Omit<ReportCase, 'isHidden' | 'reporterCount'> & { seq: string };

const CASE_COLUMNS = `
  cases.id, target_type AS "targetType", cases.target_id AS "targetId",
  to_json(cases.created_at) AS "createdAt", first_report.class_id AS "classId",
  (SELECT name FROM classes WHERE id = first_report.class_id) AS "className",
  (SELECT person FROM users JOIN people ON user_id = users.id
   WHERE subject_hash = author_subject_hash) AS author,
  (SELECT count(*)::int FROM report_cases
   WHERE author_subject_hash = cases.author_subject_hash AND school_id = cases.school_id
     AND status = 'upheld') AS "authorUpheldCount",
  (SELECT display_name FROM notes JOIN users ON users.id = to_id
   WHERE notes.id = cases.target_id) AS "recipientName",
  ARRAY(SELECT json_build_object(
          'id', id, 'reason', reason, 'text', text,
          'reporterName', (SELECT display_name FROM users WHERE id = report.reporter_id),
          'reporterDismissedCount',
            (SELECT count(*) FROM reports JOIN report_cases ON report_cases.id = reports.case_id
             WHERE reports.reporter_id = report.reporter_id AND status = 'dismissed'))
        FROM reports AS report WHERE case_id = cases.id ORDER BY seq) AS reports,
  ARRAY(SELECT copy FROM reports WHERE case_id = cases.id AND copy IS NOT NULL
        GROUP BY copy ORDER BY min(seq)) AS copies,
  CASE WHEN status <> 'open' THEN json_build_object(
    'action', action, 'days', suspension_days, 'resolvedAt', resolved_at,
    'reviewerName', (SELECT display_name FROM users WHERE id = reviewer_id)) END AS decision`;

const CASE_SOURCE = 'report_cases AS cases JOIN reports AS first_report USING (id)';

export async function listOpenCases(
  context: ServerContext,
  moderator: Caller,
  cursor = OLDEST_CURSOR,
): Promise<Page<ReportCase>> {
  const rows = await context.query<CaseListRow>(
    `SELECT cases.seq, ${CASE_COLUMNS} FROM ${CASE_SOURCE}
     WHERE school_id = $schoolId AND status = 'open' AND cases.seq > $cursor
     ORDER BY cases.seq LIMIT ${PAGE_QUERY_LIMIT}`,
    { schoolId: requireSchoolId(moderator), cursor },
  );
  return buildPage(rows, presentCase);
}

export async function listDecidedCases(
  context: ServerContext,
  moderator: Caller,
  cursor = NEWEST_CURSOR,
): Promise<Page<ReportCase>> {
  const rows = await context.query<CaseListRow>(
    `SELECT decision_seq AS seq, ${CASE_COLUMNS} FROM ${CASE_SOURCE}
     WHERE school_id = $schoolId AND decision_seq < $cursor
     ORDER BY decision_seq DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    { schoolId: requireSchoolId(moderator), cursor },
  );
  return buildPage(rows, presentCase);
}

function presentCase({ seq: _seq, ...reportCase }: CaseListRow): ReportCase {
  const { decision, reports } = reportCase;
  const isHidden = decision
    ? decision.action !== 'dismiss'
    : reports.length >= AUTO_HIDE_REPORT_COUNT;
  return { ...reportCase, isHidden, reporterCount: reports.length };
}
