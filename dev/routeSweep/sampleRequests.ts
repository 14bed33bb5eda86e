import { randomUUID } from 'node:crypto';

import type { RouteInput, RouteKey } from '../../contract/api';
import { SAMPLE_IMAGE, SAMPLE_POST, type RouteFixture } from './routeFixture';

type ActorName = 'student' | 'teacher' | 'admin' | 'applicant';

/** Typed by the contract, so a new route does not compile until it has a sample. */
export type SampleRequests = { [Key in RouteKey]: RouteInput<Key> & { actor: ActorName } };

/** Returns a valid request for every route. In this order, each succeeds for its `actor`. */
// prettier-ignore
export function buildSampleRequests(fixture: RouteFixture): SampleRequests {
  const { classId, termId, author, classmate, leaver, freeYear } = fixture;
  const params = { id: classId };
  const query = { classId };
  const state = 's'.repeat(43);
  const gradebook = new TextEncoder().encode(`Email,Status\n${classmate.email},Done`).buffer;

  return {
    'GET /health': { actor: 'student' },
    'GET /auth/google/start': { actor: 'student', query: { challenge: state, state, platform: 'web' } },
    'GET /auth/google/callback': { actor: 'student', query: { state: `web.${state}`, code: 'code' } },
    'POST /auth/google/exchange': { actor: 'student', body: { code: 'unknown', verifier: state } },
    'POST /auth/google': { actor: 'student', body: { idToken: fixture.idToken } },
    'GET /images/:id': { actor: 'student', params: { id: fixture.imageId } },
    'GET /images/:id/still': { actor: 'student', params: { id: fixture.imageId } },

    'GET /me': { actor: 'student' },
    'GET /me/export': { actor: 'student' },
    'GET /time-zones': { actor: 'admin' },
    'GET /inbox': { actor: 'student', query: { box: 'received' } },
    'GET /notifications': { actor: 'student', query: {} },
    'POST /notifications/read': { actor: 'student' },
    'PATCH /me/notifications': { actor: 'student', body: { kind: 'homework_paid', isEnabled: false } },

    'GET /leaderboard': { actor: 'student', query },
    'GET /feed': { actor: 'student', query: { classId, tab: 'notes', cursor: '999999999' } },
    'GET /awards': { actor: 'student', query },
    'GET /classes/:id/classmates': { actor: 'student', params },
    'GET /profiles/:userId': { actor: 'student', params: { userId: classmate.id }, query },
    'GET /notes/:id': { actor: 'student', params: { id: fixture.publicNoteId } },
    'POST /reports': { actor: 'student', body: { classId, targetType: 'note', targetId: fixture.publicNoteId, reason: 'spam', text: 'Not true' } },

    'GET /classes/:id/suggestions': { actor: 'student', params },
    'GET /notes/preview': { actor: 'student', query: { toId: author.id } },
    'POST /notes': { actor: 'student', body: { classId, toId: author.id, body: 'Thanks!', visibility: 'public', strength: 'kind', gifItemId: null } },
    'POST /notes/:id/read': { actor: 'student', params: { id: fixture.receivedNoteId } },
    'POST /notes/:id/unpublish': { actor: 'student', params: { id: fixture.receivedNoteId } },
    'POST /posts': { actor: 'student', body: { ...SAMPLE_POST, classId } },
    'GET /shop': { actor: 'student' },
    'POST /shop/buy': { actor: 'student', body: { itemId: fixture.itemId, price: 5 } },
    'PATCH /me/profile': { actor: 'student', body: { zodiac: 'leo', interests: ['Chess'], goals: 'Read more', frameItemId: null } },
    'GET /blocks': { actor: 'student' },
    'POST /blocks': { actor: 'student', body: { userId: classmate.id } },
    'DELETE /blocks/:id': { actor: 'student', params: { id: fixture.blockId } },

    'GET /classes': { actor: 'admin' },
    'GET /terms': { actor: 'teacher' },
    'GET /posts/pending': { actor: 'admin', query: {} },
    'GET /props': { actor: 'admin', query: {} },
    'POST /classes': { actor: 'teacher', body: { name: 'Art' } },
    'GET /classes/:id': { actor: 'teacher', params },
    'PATCH /classes/:id': { actor: 'teacher', params, body: { name: 'Renamed' } },
    'GET /classes/:id/members': { actor: 'teacher', params },
    'POST /classes/:id/members/approve': { actor: 'teacher', params, body: { userIds: [fixture.applicant.id] } },
    'POST /classes/:id/members/reject': { actor: 'teacher', params, body: { userIds: [fixture.rejectedApplicant.id] } },
    'DELETE /classes/:id/members/:userId': { actor: 'teacher', params: { id: classId, userId: leaver.id } },
    'POST /posts/:id/approve': { actor: 'teacher', params: { id: fixture.postId } },
    'POST /posts/:id/undo-approval': { actor: 'teacher', params: { id: fixture.postId } },
    'POST /posts/:id/reject': { actor: 'teacher', params: { id: fixture.rejectedPostId } },
    'GET /classes/:id/homework': { actor: 'teacher', params },
    'POST /classes/:id/homework': { actor: 'teacher', params, body: { assignment: 'Cells', userIds: [classmate.id] } },
    'POST /classes/:id/homework/preview': { actor: 'teacher', params, query: { fileName: 'Cells.csv' }, body: gradebook },
    'GET /classes/:id/assignment': { actor: 'teacher', params, query: { name: 'Cells' } },
    'DELETE /assignments/:id/students/:userId': { actor: 'teacher', params: { id: fixture.assignmentId, userId: classmate.id } },
    'POST /classes/:id/sync': { actor: 'teacher', params: { id: fixture.linkedClassId } },
    'POST /classes/:id/export': { actor: 'teacher', params, query: { termId } },
    'GET /classes/:id/insights': { actor: 'teacher', params },
    'PUT /classes/:id/goal': { actor: 'teacher', params, body: { targetPoints: 500, reward: 'Film' } },
    'DELETE /classes/:id/goal': { actor: 'teacher', params },
    'PUT /notes/:id/display': { actor: 'teacher', params: { id: fixture.publicNoteId }, body: { isOnDisplay: true } },
    'GET /classes/:id/display': { actor: 'teacher', params },

    'GET /reports': { actor: 'admin', query: {} },
    'POST /reports/:id/resolve': { actor: 'admin', params: { id: fixture.reportId }, body: { action: 'hide' } },
    'GET /reports/history': { actor: 'admin', query: {} },
    'GET /suspensions': { actor: 'admin' },
    'DELETE /suspensions/:id': { actor: 'admin', params: { id: fixture.suspensionId } },

    'POST /schools': { actor: 'admin', body: { name: 'School', timeZone: 'UTC', term: { name: 'Term', startDate: '2027-01-04', endDate: '2027-03-26' } } },
    'GET /school': { actor: 'admin' },
    'PATCH /school': { actor: 'admin', body: { name: 'Renamed', timeZone: 'UTC', safeguardingContact: 'Room 12' } },
    'GET /staff': { actor: 'admin' },
    'POST /staff': { actor: 'admin', body: { email: `${randomUUID()}@school.example`, role: 'teacher' } },
    'POST /terms': { actor: 'admin', body: { name: 'Later', startDate: `${freeYear}-04-10`, endDate: `${freeYear}-07-10` } },
    'PUT /terms/:id': { actor: 'admin', params: { id: fixture.futureTermId }, body: { name: 'Moved', startDate: `${freeYear}-01-11`, endDate: `${freeYear}-03-20` } },
    'DELETE /terms/:id': { actor: 'admin', params: { id: fixture.futureTermId } },
    'POST /images': { actor: 'admin', body: SAMPLE_IMAGE },
    'POST /shop/items': { actor: 'admin', body: { kind: 'avatar', name: 'Mascot', price: 9, imageId: fixture.imageId } },
    'PATCH /shop/items/:id': { actor: 'admin', params: { id: fixture.itemId }, body: { name: 'Old frame', price: 6, isActive: false } },
    'GET /awards/candidates': { actor: 'admin', query: { classId, termId } },
    'POST /awards': { actor: 'admin', body: { classId, termId, userId: author.id, prize: 'Book' } },
    'DELETE /awards/:id': { actor: 'admin', params: { id: fixture.awardId } },
    'POST /age-resets': { actor: 'admin', body: { email: leaver.email } },
    'POST /account-deletions': { actor: 'admin', body: { email: leaver.email } },

    // These change who the caller is, so they come last.
    'POST /classes/join': { actor: 'student', body: { code: fixture.code } },
    'DELETE /classes/:id/request': { actor: 'student', params },
    'POST /classes/:id/code': { actor: 'teacher', params: { id: fixture.linkedClassId } },
    'POST /auth/sign-out': { actor: 'applicant' },
    'DELETE /me': { actor: 'student' },
    'POST /auth/birth-year': { actor: 'teacher', body: { birthYear: 2000 } },
  };
}
