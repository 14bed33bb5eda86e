import { zodResolver } from '@hookform/resolvers/zod';

import { birthYearSchema } from '../../contract/accounts';
import { newAwardSchema } from '../../contract/awards';
import { itemChangesSchema, newItemSchema } from '../../contract/catalogue';
import { classChangesSchema, newClassSchema } from '../../contract/classes';
import { goalSchema } from '../../contract/display';
import { emailInputSchema } from '../../contract/fields';
import { newReportSchema } from '../../contract/moderation';
import { newNoteSchema } from '../../contract/notes';
import { newPostSchema } from '../../contract/posts';
import { profileFieldsSchema } from '../../contract/profiles';
import { newSchoolSchema, schoolChangesSchema, termSchema } from '../../contract/schools';
import { appointmentSchema } from '../../contract/staff';

/** Each form validates with the schema that its route parses with. */
export const FORM_RESOLVERS = {
  appointment: zodResolver(appointmentSchema),
  birthYear: zodResolver(birthYearSchema),
  classChanges: zodResolver(classChangesSchema),
  emailInput: zodResolver(emailInputSchema),
  goal: zodResolver(goalSchema),
  itemChanges: zodResolver(itemChangesSchema),
  newAward: zodResolver(newAwardSchema),
  newClass: zodResolver(newClassSchema),
  newItem: zodResolver(newItemSchema),
  newNote: zodResolver(newNoteSchema),
  newPost: zodResolver(newPostSchema),
  newReport: zodResolver(newReportSchema),
  newSchool: zodResolver(newSchoolSchema),
  profileFields: zodResolver(profileFieldsSchema),
  schoolChanges: zodResolver(schoolChangesSchema),
  term: zodResolver(termSchema),
};
