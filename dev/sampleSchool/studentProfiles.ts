import type { ProfileChanges } from '../../contract/profiles';
import { getCyclicItem } from '../seededRandom';
import type { SampleUser, Simulation } from './simulation';

/** Each student's purchases. The first avatar and frame are worn. */
const PURCHASES: Record<string, string[]> = {
  'Maya Okafor': ['Top knots', 'Lagoon', 'Mint', 'Thank you', 'Big heart', 'Star turn'],
  'Amara Diallo': ['Bandana', 'Sunrise', 'Bright idea'],
  'Theo Brandt': ['Beanie', 'The nod'],
  'Priya Nair': ['Long story', 'Nova'],
  'Jonas Lind': ['Fresh cut'],
  'Noor Haddad': ['Soft smile', 'Sprout', 'Big heart'],
  'Eli Marsh': ['Twists'],
  'Zoë Nguyen': ['Fringe', 'Bubblegum'],
  'Mateo Silva': ['Side part', 'Candy'],
  'Isla Fraser': ['Cheeky'],
  'Kenji Mori': ['Bookworm'],
  'Aaliyah Grant': ['Cornrows', 'Mint'],
  'Arjun Singh': ['Good day'],
};

const PROFILES: ProfileChanges[] = [
  {
    zodiac: 'libra',
    mbti: 'ENFP',
    interests: ['Sketching', 'Space'],
    activities: ['Volleyball'],
    music: 'Lo-fi and film scores',
    goals: 'Enter the science fair this year',
  },
  {
    zodiac: 'aries',
    mbti: 'ENTJ',
    interests: ['Baking', 'Podcasts'],
    activities: ['Debate club', 'Netball'],
    music: 'Afrobeats, loud',
    goals: 'Become a vet',
  },
  {
    zodiac: 'pisces',
    mbti: 'INTP',
    interests: ['Chess', 'Robots', 'Manga'],
    activities: ['Coding club'],
    music: 'Anything with a good bass line',
    goals: 'Finish building my own game',
  },
  {
    zodiac: 'virgo',
    interests: ['Photography'],
    activities: ['Choir', 'Swimming'],
    goals: 'Put my hand up more often',
  },
];

export async function decorateProfiles(simulation: Simulation): Promise<void> {
  for (const [index, [name, itemNames]] of Object.entries(PURCHASES).entries()) {
    const student = simulation.getUser(name);
    const outfit = await buyItems(student, itemNames);
    await student.call('PATCH /me/profile', {
      body: { ...getCyclicItem(PROFILES, index), ...outfit },
    });
    await markEverythingRead(student);
  }
}

async function buyItems(student: SampleUser, itemNames: string[]): Promise<ProfileChanges> {
  const { items } = await student.call('GET /shop');
  const chosenItems = itemNames.flatMap((itemName) =>
    items.filter(({ name }) => name === itemName),
  );
  for (const { id, price } of chosenItems)
    await student.call('POST /shop/buy', { body: { itemId: id, price } });

  return {
    avatarItemId: chosenItems.find(({ kind }) => kind === 'avatar')?.id,
    frameItemId: chosenItems.find(({ kind }) => kind === 'frame')?.id,
  };
}

async function markEverythingRead(student: SampleUser): Promise<void> {
  const { items } = await student.call('GET /inbox', { query: { box: 'received' } });
  for (const { id } of items) await student.call('POST /notes/:id/read', { params: { id } });
  await student.call('POST /notifications/read');
}
