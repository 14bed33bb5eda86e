import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import { SCREENS } from '../support/screens';

// These only redirect, and every sign-in passes through them.
const REDIRECTING_PATHS = ['/index', '/auth-return'];

test('the list that the screen sweeps use has every route in app', () => {
  const routePaths = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(
      (file) =>
        `/${file.replaceAll('\\', '/').replace('(tabs)/', '').replace('[id]', ':id').replace('.tsx', '')}`,
    );
  expect(new Set([...SCREENS.map(({ path }) => path), ...REDIRECTING_PATHS])).toEqual(
    new Set(routePaths),
  );
});
