import type { Strength } from '../../contract/enums';
import type { NewPost } from '../../contract/posts';

export const SAMPLE_NOTES: { body: string; strength?: Strength }[] = [
  {
    body: 'You explained it three different ways until our whole table got it. Thank you!',
    strength: 'helpful',
  },
  { body: 'Presenting first took guts, and your diagram was the clearest one.', strength: 'brave' },
  {
    body: 'Thanks for staying to help me clear up, even though you missed the start of lunch.',
    strength: 'kind',
  },
  {
    body: 'Your poster made the whole topic make sense. The comic strip was genius.',
    strength: 'creative',
  },
  {
    body: 'You redid the whole thing after it went wrong and never complained once.',
    strength: 'hard_working',
  },
  { body: 'You made sure everyone in our group had a job they liked.', strength: 'team_player' },
  { body: 'Thanks for sending me your notes when I was off sick 🙏', strength: 'kind' },
  { body: 'You asked the question we were all too scared to ask.', strength: 'brave' },
  { body: 'That memory trick is stuck in my head now. Full marks on the quiz!' },
  { body: 'Thanks for spotting my mistake before I handed it in.', strength: 'helpful' },
  { body: 'I had no partner and you waved me over straight away. It meant a lot.' },
  { body: 'Your answer today changed my mind. Really well argued.' },
  { body: 'You kept us on track when we had five minutes left ⏱️', strength: 'team_player' },
];

export const SAMPLE_POSTS: Omit<NewPost, 'classId'>[] = [
  {
    kind: 'tip',
    title: 'Teach it to your pet',
    body: 'Explain the topic out loud with no notes. Wherever you get stuck is the bit to revise. My cat knows a lot by now.',
  },
  {
    kind: 'question',
    title: 'How do you start a conclusion?',
    body: 'I always end up repeating my introduction. What do you put in the first sentence?',
  },
  {
    kind: 'tip',
    title: 'Three piles of flashcards',
    body: 'Every day, every three days, every week. A card moves up when you get it right and back to the start when you get it wrong.',
  },
  {
    kind: 'tip',
    title: 'Read the marks first',
    body: 'A four-mark question wants four separate points. Count them before you move on.',
  },
  {
    kind: 'question',
    title: 'Best way to learn long definitions?',
    body: 'Copying them out does nothing for me. Has anyone found something that works?',
  },
  {
    kind: 'tip',
    title: 'Phone in another room',
    body: 'Twenty-five minutes of work, five minutes off. It only works if the phone is somewhere annoying to get to.',
  },
  {
    kind: 'tip',
    title: 'Draw it from memory',
    body: 'Close the book, draw the diagram, then correct it in a different colour. The coloured bits are your revision list.',
  },
];

export const ASSIGNMENT_NAMES = [
  'Key terms',
  'Reading questions',
  'Practice paper',
  'Write-up',
  'Mind map',
  'Short essay',
  'Revision quiz',
];
