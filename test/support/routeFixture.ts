import { createRouteFixture } from '../../dev/routeSweep/routeFixture';
import { createApiRouter } from '../../server/http/createApiRouter';
import { createClassroom, createEmail, signIn } from './builders';

export const EMPTY_CLASSROOM_SOURCE = { listSubmissions: async () => [] };

export async function createTestFixture(server) {
  return createRouteFixture({
    ...(await createClassroom(server, { students: 0 })),
    signUpStudent: () => signIn(server),
    createIdToken: () => server.issuer.createIdToken({ email: createEmail(), name: 'Sam' }),
  });
}

/** Reads the routes from the Express router itself, so that a sweep cannot miss one. */
export function listRegisteredRoutes() {
  return createApiRouter({}).stack.map(
    ({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path.replace('/api', '')}`,
  );
}
