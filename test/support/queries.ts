export async function getBalance(user) {
  return (await user.call('GET /me')).balance;
}

export function getTotals(users) {
  return Promise.all(users.map(async (user) => (await getBalance(user)).total));
}

export function getLeaderboard({ classId }, viewer) {
  return viewer.call('GET /leaderboard', { query: { classId } });
}

export async function getTopIds(classroom) {
  const { top } = await getLeaderboard(classroom, classroom.teacher);
  return top.map((entry) => entry.userId);
}

export async function listFeed({ classId }, viewer, tab = 'notes') {
  return (await viewer.call('GET /feed', { query: { classId, tab } })).items;
}

export async function listInbox(user, box = 'received') {
  return (await user.call('GET /inbox', { query: { box } })).items;
}

export async function listNotifications(user) {
  return (await user.call('GET /notifications')).items;
}

export function getProfile({ classId }, viewer, student) {
  return viewer.call('GET /profiles/:userId', {
    params: { userId: student.id },
    query: { classId },
  });
}

export function listIds(items) {
  return items.map((item) => item.id);
}

export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

/** Returns the names of the tables, in any schema, that have `text` in some row. */
export async function findTablesContaining(server, text) {
  const tables = await server.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const searches = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name WHERE EXISTS (SELECT FROM ${name} AS r WHERE strpos(r::text, $1) > 0)`,
  );
  const matches = await server.query(searches.join(' UNION ALL '), [text]);
  return matches.map(({ name }) => name.replace('public.', ''));
}
