import type { Account } from '../../contract/accounts';
import type { RouteKey, RouteResponse } from '../../contract/api';
import type { Page } from '../../contract/common';
import * as records from './records';

/** Typed by the contract: a new or changed route does not compile until it is here too. */
export type Responses = { [Key in RouteKey]: RouteResponse<Key> };

function buildPage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** A successful response for every route. It applies no rules; the API tests cover those. */
export function buildResponses(account: Account): Responses {
  const { CLASS_SUMMARY, MAYA, RECORD_ID: id, TERM, THEO, TIME } = records;
  const inClass = { classId: CLASS_SUMMARY.id, className: CLASS_SUMMARY.name };
  const points = { kudos: 90, props: 5, total: 95 };
  const sources = { homework: 60, notes: 30, props: 5 };
  const file = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]).buffer;

  return {
    'GET /health': { status: 'ok' },
    'GET /auth/google/start': undefined,
    'GET /auth/google/callback': undefined,
    'POST /auth/google/exchange': { idToken: 'id-token' },
    'POST /auth/google': { token: 'session-token' },
    'POST /auth/birth-year': undefined,
    'POST /auth/sign-out': undefined,
    'GET /me': account,
    'DELETE /me': undefined,
    'GET /me/export': file,
    'PATCH /me/profile': undefined,
    'PATCH /me/notifications': undefined,
    'POST /account-deletions': undefined,
    'POST /age-resets': undefined,

    'POST /schools': { id },
    'GET /school': {
      classCount: 1,
      studentCount: 2,
      teacherCount: 1,
      moderatorCount: 0,
      hasNextTerm: false,
      mailStatus: 'ok',
    },
    'PATCH /school': undefined,
    'GET /time-zones': buildPage('UTC'),
    'GET /terms': buildPage({ ...TERM, phase: 'current', hasPoints: true }),
    'POST /terms': { id },
    'PUT /terms/:id': undefined,
    'DELETE /terms/:id': undefined,
    'GET /staff': buildPage({
      userId: id,
      displayName: 'Daniel Osei',
      email: 'daniel@school.example',
      role: 'teacher',
    }),
    'POST /staff': undefined,

    'GET /classes': buildPage(CLASS_SUMMARY),
    'POST /classes': CLASS_SUMMARY,
    'POST /classes/join': { ...inClass, status: 'pending' },
    'DELETE /classes/:id/request': undefined,
    'GET /classes/:id': CLASS_SUMMARY,
    'PATCH /classes/:id': undefined,
    'POST /classes/:id/code': CLASS_SUMMARY,
    'GET /classes/:id/classmates': buildPage(THEO),
    'GET /classes/:id/members': buildPage(
      { ...THEO, ...points, email: 'theo@school.example', status: 'active' },
      { ...MAYA, ...points, email: 'maya@school.example', status: 'pending' },
    ),
    'POST /classes/:id/members/approve': undefined,
    'POST /classes/:id/members/reject': undefined,
    'DELETE /classes/:id/members/:userId': undefined,

    'POST /notes': { id, earnedKudos: 2 },
    'GET /notes/preview': { senderKudos: 2, isRepeat: false, paidNotesLeft: 5 },
    'GET /notes/:id': records.PRIVATE_NOTE,
    'POST /notes/:id/read': undefined,
    'POST /notes/:id/unpublish': undefined,
    'PUT /notes/:id/display': undefined,
    'GET /inbox': buildPage(records.PRIVATE_NOTE),
    'GET /feed': buildPage(records.PUBLIC_NOTE),
    'GET /leaderboard': {
      ...inClass,
      version: 1,
      termName: TERM.name,
      top: [{ ...THEO, rank: 1, total: 95 }],
      me: { rank: 2, total: 84 },
      goal: { targetPoints: 500, currentPoints: 179, reward: 'A lesson outdoors' },
    },
    'GET /profiles/:userId': records.PROFILE,
    'GET /notifications': buildPage({
      id,
      kind: 'note_received',
      title: 'You got a note',
      body: 'Body',
      noteId: id,
      isRead: false,
      createdAt: TIME,
    }),
    'POST /notifications/read': undefined,

    'POST /posts': { id },
    'GET /posts/pending': buildPage(records.POST),
    'POST /posts/:id/approve': undefined,
    'POST /posts/:id/reject': undefined,
    'POST /posts/:id/undo-approval': undefined,
    'GET /props': buildPage(),

    'GET /shop': { ...buildPage(records.SHOP_ITEM), coinsResetOn: null },
    'POST /shop/buy': undefined,
    'POST /shop/items': { id },
    'PATCH /shop/items/:id': undefined,
    'POST /images': records.GIF,
    'GET /images/:id': file,
    'GET /images/:id/still': file,

    'POST /reports': { id },
    'GET /reports': buildPage(records.REPORT_CASE),
    'GET /reports/history': buildPage(),
    'POST /reports/:id/resolve': undefined,
    'GET /suspensions': buildPage(),
    'DELETE /suspensions/:id': undefined,
    'GET /blocks': buildPage({ id, person: THEO }),
    'POST /blocks': undefined,
    'DELETE /blocks/:id': undefined,

    'GET /classes/:id/homework': {
      hasClassroomService: true,
      classroomCourseId: 'biology',
      lastSyncAt: TIME,
      wasPaidByHandThisTerm: false,
      syncLog: [
        { id, result: 'ok', message: 'Nothing new to pay.', startedAt: TIME, isRunning: false },
      ],
      recentAssignments: [],
    },
    'POST /classes/:id/homework': { paidCount: 1 },
    'POST /classes/:id/homework/preview': {
      assignments: [{ name: 'Cells', students: [{ userId: THEO.userId, status: 'on_time' }] }],
      unmatched: [],
    },
    'GET /classes/:id/assignment': { assignment: null },
    'DELETE /assignments/:id/students/:userId': undefined,
    'POST /classes/:id/sync': { result: 'ok', message: 'Nothing new to pay.' },
    'POST /classes/:id/export': file,

    'GET /awards': buildPage({
      ...inClass,
      ...THEO,
      id,
      termName: 'Autumn term',
      rank: 1,
      prize: 'Museum tickets',
    }),
    'GET /awards/candidates': buildPage({ ...THEO, rank: 1, total: 95, sources }),
    'POST /awards': { id },
    'DELETE /awards/:id': undefined,
    'GET /classes/:id/insights': {
      weeks: [{ startDate: TERM.startDate, noteCount: 3 }],
      recognisedCount: 0,
      students: [{ ...THEO, sources }],
      overlooked: [THEO],
    },
    'GET /classes/:id/suggestions': buildPage(),
    'GET /classes/:id/display': buildPage(records.PUBLIC_NOTE),
    'PUT /classes/:id/goal': undefined,
    'DELETE /classes/:id/goal': undefined,
  };
}
