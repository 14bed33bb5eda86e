/** User-visible strings that the specification fixes verbatim. */
export const WORDING = {
  signIn: 'Continue with school Google account',
  underAge: 'You must be 13 or older.',
  emptyFeed: 'No posts yet — be the first to recognise a classmate.',
  offlineWrite: "You're offline",
  offlineBanner: 'Offline',
  notRanked: 'Not ranked yet',
  saveFailed: "Couldn't save — try again",
  codeNotFound: 'Code not found',
  syncNow: 'Sync homework now',
  formerStudent: 'Former student',
} as const;
