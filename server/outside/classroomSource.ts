export type Submission = {
  assignmentId: string;
  email: string;
  state: string;
  late?: boolean;
  submittedAt?: string;
};

/** A school's online classroom service. */
export type ClassroomSource = {
  listSubmissions(courseId: string): Promise<Submission[]>;
};
