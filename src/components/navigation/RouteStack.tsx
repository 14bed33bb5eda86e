import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useReducedMotion } from '../../device/motion';
import { useViewer } from '../../hooks/useAccount';
import { usePalette } from '../../theme/PaletteProvider';
import { getPermissions, type Permissions } from './permissions';

/** The permission that each screen needs. A screen that is not listed is open to everyone. */
const GUARDED_SCREENS: Record<string, keyof Permissions> = {
  'sign-in': 'isSignedOut',
  'birth-year': 'needsAgeCheck',
  'create-school': 'canCreateSchool',
  'create-class': 'isStaff',
  settings: 'isVerified',
  notifications: 'isVerified',
  'note/[id]': 'isVerified',
  'delete-account': 'isVerified',
  blocked: 'isEnrolled',
  classmates: 'hasClass',
  'student/[id]': 'hasClass',
  'edit-profile': 'isStudentInClass',
  display: 'isTeaching',
  'tick-list': 'isTeaching',
  'school-details': 'isAdmin',
  terms: 'isAdmin',
  classes: 'isAdmin',
  staff: 'isAdmin',
  catalogue: 'isAdmin',
  awards: 'isAdmin',
  'give-award': 'isAdmin',
};

/** The root navigator. A screen that the viewer may not open falls back to `index`. */
export function RouteStack(): ReactNode {
  const permissions = getPermissions(useViewer());
  const backgroundColor = usePalette().page;
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={permissions.hasTabs}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={permissions.isStudentInClass}>
        <Stack.Screen name="compose" options={{ presentation: 'fullScreenModal' }} />
      </Stack.Protected>
      {Object.entries(GUARDED_SCREENS).map(([name, permission]) => (
        <Stack.Protected key={name} guard={permissions[permission]}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
