import type { Viewer } from '../../hooks/useAccount';

/** Which groups of screens a viewer may open. The server enforces the same limits on the data. */
export type Permissions = {
  isSignedOut: boolean;
  needsAgeCheck: boolean;
  isVerified: boolean;
  canCreateSchool: boolean;
  /** A student of a school, with or without a class. */
  isEnrolled: boolean;
  isStudentInClass: boolean;
  hasClass: boolean;
  isStaff: boolean;
  isTeaching: boolean;
  isModerator: boolean;
  isAdmin: boolean;
  /** False until the viewer has at least one tab. */
  hasTabs: boolean;
};

export function getPermissions({ account, currentClass }: Viewer): Permissions {
  const user = account?.user.isAgeVerified ? account.user : undefined;
  const isStudent = user?.role === 'student';
  const isStaff = user !== undefined && !isStudent;
  const hasClass = user !== undefined && currentClass !== undefined;

  const isEnrolled = isStudent && account?.school !== null;
  const isModerator = user?.role === 'moderator' || user?.role === 'admin';

  return {
    isSignedOut: account === undefined,
    needsAgeCheck: account !== undefined && user === undefined,
    isVerified: user !== undefined,
    canCreateSchool: user?.canCreateSchool ?? false,
    isEnrolled,
    isStudentInClass: isStudent && hasClass,
    hasClass,
    isStaff,
    isTeaching: isStaff && hasClass,
    isModerator,
    hasTabs: isEnrolled || isModerator || hasClass,
    isAdmin: user?.role === 'admin',
  };
}

export function getHomePath(permissions: Permissions): string {
  if (permissions.isSignedOut) return '/sign-in';
  if (permissions.needsAgeCheck) return '/birth-year';
  if (permissions.canCreateSchool) return '/create-school';
  if (permissions.isAdmin) return '/school';
  if (permissions.isModerator) return '/reports';
  if (permissions.isStaff) return permissions.hasClass ? '/roster' : '/create-class';
  return permissions.hasClass ? '/home' : '/join';
}
