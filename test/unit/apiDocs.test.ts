import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { listRegisteredRoutes } from '../support/routeFixture';

test('the API page lists exactly the registered routes', () => {
  const documentedRoutes = readFileSync('docs/api.md', 'utf8').match(
    /(?<=`)(GET|POST|PUT|PATCH|DELETE) \/[^`]*/g,
  );
  expect(new Set(documentedRoutes)).toEqual(new Set(listRegisteredRoutes()));
});
