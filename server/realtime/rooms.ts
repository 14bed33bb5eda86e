export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** A class's active students and teachers, and the school's admins. */
export function getClassRoom(classId: string): string {
  return `class:${classId}`;
}

/** A class's teachers and the school's admins. */
export function getTeachersRoom(classId: string): string {
  return `teachers:${classId}`;
}

/** A school's moderators and admins. */
export function getModeratorsRoom(schoolId: string): string {
  return `moderators:${schoolId}`;
}

export function getSchoolRoom(schoolId: string): string {
  return `school:${schoolId}`;
}
