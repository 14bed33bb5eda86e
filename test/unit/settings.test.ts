import { expect, test } from 'vitest';

import { parseSettings } from '../../server/settings';

const VALID_ENV = {
  DATABASE_URL: 'postgres://localhost/upnod',
  PUBLIC_URL: 'https://upnod.school.example/',
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
  SCHOOL_DOMAINS: ' School.Example, pupils.school.example ',
  ADMIN_EMAILS: 'Head@School.Example',
};

test('one error names every missing setting', () => {
  expect(() => parseSettings({})).toThrow(new RegExp(Object.keys(VALID_ENV).join('.*'), 's'));
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/upnod'],
  ['PUBLIC_URL', 'upnod.school.example'],
  ['SCHOOL_DOMAINS', '@school.example'],
  ['ADMIN_EMAILS', 'head'],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'https://mail.school.example'],
  ['GOOGLE_CLIENT_ID', '  '],
])('%s=%j is rejected by name', (name, value) => {
  expect(() => parseSettings({ ...VALID_ENV, [name]: value })).toThrow(name);
});

test('lists and URLs are normalized', () => {
  expect(parseSettings(VALID_ENV)).toMatchObject({
    PUBLIC_URL: 'https://upnod.school.example',
    SCHOOL_DOMAINS: ['school.example', 'pupils.school.example'],
    ADMIN_EMAILS: ['head@school.example'],
  });
});
