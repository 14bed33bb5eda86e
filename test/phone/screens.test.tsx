import { expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { RECORD_ID } from '../memoryServer/records';
import { SCREENS } from '../support/screens';
import { launchApp } from './launchApp';

/** A string outside a Text element crashes a phone, but not the test renderer or a browser. */
function findBareStrings(node) {
  if (node.type === 'Text' || node.type === 'TextInput') return [];
  return (node.children ?? []).flatMap((child) =>
    typeof child === 'string' ? child : findBareStrings(child),
  );
}

test.each(SCREENS)('$path renders for a $viewer', async ({ viewer, path, text }) => {
  await launchApp(viewer, path.replace(':id', RECORD_ID));
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
});
