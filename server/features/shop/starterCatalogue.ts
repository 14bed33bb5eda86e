import kebabCase from 'lodash/kebabCase';
import { randomInt } from 'node:crypto';

import { ITEM_KINDS, type ItemKind } from '../../../contract/enums';
import type { UnitOfWork } from '../../unitOfWork';

const DEFAULT_AVATAR_COUNT = 12;

/** Prices in coins, by item name. `npm run art` draws a file for each name. */
// prettier-ignore
export const STARTER_PRICES = {
  avatar: {
    'Fresh cut': 5, 'Top knots': 5, 'Long story': 5, 'Soft smile': 5, Twists: 10, Bandana: 10,
    'Side part': 10, 'Space buns': 10, Bookworm: 15, 'Big laugh': 15, Cornrows: 15, Fringe: 15,
    'Good day': 5, 'Cloud nine': 20, Beanie: 20, Daydream: 25, 'Flat top': 25, 'Night owl': 30,
    Cheeky: 30, 'Too cool': 40, Mohawk: 50, 'Heart eyes': 60, 'Hat trick': 80, Cyclops: 120,
  },
  frame: {
    Mint: 5, Bubblegum: 10, Lagoon: 15, Sunrise: 20, Candy: 25, Sprout: 30,
    Pixel: 40, Nova: 50, Orbit: 60, 'Finish line': 80, Rainbow: 100, 'Gold star': 150,
  },
  gif: {
    'Thank you': 5, 'Big heart': 10, 'The nod': 10, 'Star turn': 15, 'Bright idea': 15,
    'Nailed it': 20, Confetti: 25, Sunshine: 25, 'Good vibes': 30, 'On fire': 40,
    'Lift off': 50, Champion: 75,
  },
} satisfies Record<ItemKind, Record<string, number>>;

/** Returns the path, relative to `assets`, of an item's picture or of a GIF's still frame. */
export function getArtPath(
  kind: ItemKind | 'default',
  name: string,
  extension: 'webp' | 'gif',
): string {
  return `/art/${kind}/${kebabCase(name)}.${extension}`;
}

export function pickDefaultAvatarUrl(): string {
  return getArtPath('default', String(randomInt(DEFAULT_AVATAR_COUNT)), 'webp');
}

export async function createStarterCatalogue(work: UnitOfWork, schoolId: string): Promise<void> {
  const items = ITEM_KINDS.flatMap((kind) =>
    Object.entries(STARTER_PRICES[kind]).map(([name, price]) => ({
      schoolId,
      kind,
      name,
      price,
      imageUrl: getArtPath(kind, name, kind === 'gif' ? 'gif' : 'webp'),
      stillUrl: getArtPath(kind, name, 'webp'),
    })),
  );
  await work.models.ShopItem.bulkCreate(items, { transaction: work.transaction });
}
