import deburr from 'lodash/deburr';

import type { ChooserAccount } from '../issuer/renderAccountChooser';
import type { Login } from '../issuer/startLocalIssuer';

export function createLogin(name: string): Login {
  return { name, email: `${deburr(name).toLowerCase().replaceAll(' ', '.')}@school.example` };
}

export const ADMIN_NAME = 'Grace Whitfield';
export const MODERATOR_NAME = 'Imani Clarke';
export const TEACHER_NAMES = ['Daniel Osei', 'Hannah Moreau'] as const;
const NEW_ADMIN_NAME = 'Victor Almeida';
export const WAITING_STUDENT_NAMES = ['Sam Reyes', 'Lena Vogel'];

/** Most active first. */
// prettier-ignore
export const STUDENT_NAMES = [
  'Amara Diallo', 'Theo Brandt', 'Priya Nair', 'Jonas Lind', 'Noor Haddad', 'Eli Marsh',
  'Maya Okafor', 'Zoë Nguyen', 'Mateo Silva', 'Isla Fraser', 'Kenji Mori', 'Aaliyah Grant',
  'Arjun Singh', 'Freya Holm', 'Luca Romano', 'Sofia Petrova', 'Omar Farouk', 'Ruby Walsh',
];

export const SAMPLE_CLASSES = [
  { name: 'Biology 9B', teacherName: TEACHER_NAMES[0], studentNames: STUDENT_NAMES.slice(0, 14) },
  { name: 'Chemistry 9A', teacherName: TEACHER_NAMES[0], studentNames: STUDENT_NAMES.slice(9) },
  { name: 'English 9C', teacherName: TEACHER_NAMES[1], studentNames: STUDENT_NAMES.slice(4, 12) },
];

export const SAMPLE_SETTINGS = {
  SCHOOL_DOMAINS: 'school.example',
  ADMIN_EMAILS: [ADMIN_NAME, NEW_ADMIN_NAME].map((name) => createLogin(name).email).join(','),
};

export const CHOOSER_ACCOUNTS: ChooserAccount[] = [
  { ...createLogin('Maya Okafor'), description: 'Student in Biology 9B and English 9C' },
  { ...createLogin('Theo Brandt'), description: 'Student in Biology 9B' },
  { ...createLogin('Sam Reyes'), description: 'Student waiting to join Biology 9B' },
  { ...createLogin(TEACHER_NAMES[0]), description: 'Teacher of Biology 9B and Chemistry 9A' },
  { ...createLogin(MODERATOR_NAME), description: 'Moderator' },
  { ...createLogin(ADMIN_NAME), description: 'Admin of Riverside School' },
  { ...createLogin(NEW_ADMIN_NAME), description: 'Admin who has not created a school yet' },
];
