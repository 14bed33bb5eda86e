/**
 * Every screen, with a viewer who may open it. In `path`, ":id" is a note's or a student's id.
 * Each entry of `states` is the buttons and tabs to press to reach a sheet or another section.
 */
// prettier-ignore
export const SCREENS = [
  { viewer: 'visitor', path: '/sign-in', title: 'Sign in', text: 'Continue with school Google account' },
  { viewer: 'visitor', path: '/privacy', title: 'Privacy', text: 'Who sees what' },
  { viewer: 'visitor', path: '/class-rules', title: 'Class rules', text: 'Mean it' },
  { viewer: 'visitor', path: '/+not-found', title: 'Page not found', text: "There's nothing here" },
  { viewer: 'unverified', path: '/birth-year', title: 'Before you start', text: 'What year were you born?' },
  { viewer: 'newcomer', path: '/join', title: 'Join a class', text: 'Enter your class code' },
  { viewer: 'founder', path: '/create-school', title: 'Create your school', text: 'First term', states: [['Time zone']] },

  { viewer: 'student', path: '/home', title: 'Home', text: 'A lesson outdoors', states: [['Tips & questions'], ['switch class'], ['Options for', 'Report'], ['Options for', 'Block']] },
  { viewer: 'student', path: '/compose', title: 'Compose', text: 'What did they do well?', states: [['To:'], ['Add a GIF'], ['Send', 'Tip or question']] },
  { viewer: 'student', path: '/inbox', title: 'Inbox', text: 'Private notes to you' },
  { viewer: 'student', path: '/note/:id', title: 'Note', text: 'Send a note back' },
  { viewer: 'student', path: '/leaderboard', title: 'Leaderboard', text: 'Past winners' },
  { viewer: 'student', path: '/shop', title: 'Shop', text: 'Wearing', states: [['GIFs', 'Buy ·']] },
  { viewer: 'student', path: '/profile', title: 'Profile', text: 'Your strengths' },
  { viewer: 'student', path: '/student/:id', title: 'Profile', text: 'Recent activity' },
  { viewer: 'student', path: '/edit-profile', title: 'Edit profile', text: 'About you', states: [['Frame:'], ['Zodiac sign:']] },
  { viewer: 'student', path: '/classmates', title: 'Classmates', text: 'Theo Brandt' },
  { viewer: 'student', path: '/notifications', title: 'Notifications', text: 'You got a note' },
  { viewer: 'student', path: '/settings', title: 'Settings', text: 'Notify me when' },
  { viewer: 'student', path: '/points', title: 'How points work', text: 'Homework on time: +10' },
  { viewer: 'student', path: '/blocked', title: 'Blocked classmates', text: 'Unblock', states: [['Unblock']] },
  { viewer: 'student', path: '/delete-account', title: 'Delete account', text: 'What stays', states: [['Delete my account']] },

  { viewer: 'teacher', path: '/roster', title: 'Roster', text: 'Waiting to join', states: [['Change the class code'], ['Remove Theo']] },
  { viewer: 'teacher', path: '/tips', title: 'Tips to approve', text: 'Approve', states: [['Props awarded', 'Undo']] },
  { viewer: 'teacher', path: '/homework', title: 'Homework', text: 'Sync log', states: [['Unlink']] },
  { viewer: 'teacher', path: '/tick-list', title: 'Pay homework', text: 'Theo Brandt', states: [['Tick all']] },
  { viewer: 'teacher', path: '/feed', title: 'Feed', text: 'Take off display' },
  { viewer: 'teacher', path: '/leaderboard', title: 'Leaderboard', text: 'Edit class goal', states: [['Edit class goal']] },
  { viewer: 'teacher', path: '/insights', title: 'Insights', text: 'Where points came from' },
  { viewer: 'teacher', path: '/display', title: 'Class display', text: 'Class code' },
  { viewer: 'teacher', path: '/more', title: 'More', text: 'Insights' },
  { viewer: 'teacher', path: '/create-class', title: 'Create a class', text: 'Name your class' },

  { viewer: 'moderator', path: '/reports', title: 'Reports', text: 'Suspend user', states: [['Hide'], ['Suspend user'], ['History', 'Suspensions', 'Lift']] },

  { viewer: 'admin', path: '/school', title: 'School', text: 'Manage', states: [['Reset a birth year'], ["Delete a leaver's account"]] },
  { viewer: 'admin', path: '/school-details', title: 'School details', text: 'Safeguarding contact' },
  { viewer: 'admin', path: '/terms', title: 'Terms', text: 'Spring term', states: [['Add a term'], ['Spring term']] },
  { viewer: 'admin', path: '/classes', title: 'Classes', text: 'Biology 9B', states: [['Daniel Osei']] },
  { viewer: 'admin', path: '/staff', title: 'Staff', text: 'Daniel Osei', states: [['Appoint staff', 'Moderator', 'Close']] },
  { viewer: 'admin', path: '/catalogue', title: 'Shop catalogue', text: 'Top knots', states: [['Add an item'], ['Edit Top knots']] },
  { viewer: 'admin', path: '/awards', title: 'Awards', text: 'Remove', states: [['Remove award']] },
  { viewer: 'admin', path: '/give-award', title: 'Give an award', text: 'Prize', states: [['Class:', 'Biology 9B', 'Winner:']] },
];
