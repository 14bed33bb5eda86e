import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';

import type { STARTER_PRICES } from '../../server/features/shop/starterCatalogue';

type Option<Name extends 'head' | 'face' | 'accessories'> = NonNullable<
  openPeeps.Options[Name]
>[number];
type AvatarDesign = [
  head: Option<'head'>,
  face: Option<'face'>,
  skinColor: string,
  backgroundColor: string,
  accessory?: Option<'accessories'>,
];

const [FAIR, LIGHT, TAN, BROWN, DEEP] = ['ffdbb4', 'edb98a', 'd08b5b', 'ae5d29', '8a5a3c'];
const [LILAC, MINT, LEMON, PEACH, SKY, ROSE] = [
  'dcd3ff',
  'c4f1e3',
  'ffe9ad',
  'ffd9c7',
  'c9e6ff',
  'ffd3e2',
];

export const SHOP_AVATARS: Record<keyof typeof STARTER_PRICES.avatar, AvatarDesign> = {
  'Fresh cut': ['short1', 'smile', FAIR, MINT],
  'Top knots': ['bantuKnots', 'smile', BROWN, LILAC],
  'Long story': ['long', 'calm', TAN, MINT],
  'Soft smile': ['hijab', 'smile', LIGHT, PEACH],
  'Good day': ['turban', 'smile', TAN, SKY],
  Twists: ['twists', 'smile', DEEP, LEMON],
  Bandana: ['bun2', 'cute', BROWN, LEMON],
  'Side part': ['pomp', 'smile', FAIR, SKY],
  'Space buns': ['buns', 'cute', FAIR, ROSE],
  Bookworm: ['mediumBangs', 'smile', LIGHT, LILAC, 'glasses'],
  'Big laugh': ['short5', 'smileLOL', TAN, LEMON],
  Cornrows: ['cornrows', 'calm', DEEP, PEACH],
  Fringe: ['longBangs', 'smile', FAIR, SKY],
  'Cloud nine': ['afro', 'cute', BROWN, ROSE],
  Beanie: ['hatBeanie', 'smile', LIGHT, MINT],
  Daydream: ['longCurly', 'calm', TAN, LILAC],
  'Flat top': ['flatTop', 'smile', DEEP, SKY],
  'Night owl': ['short4', 'calm', LIGHT, LILAC, 'glasses3'],
  Cheeky: ['bangs', 'cheeky', FAIR, LEMON],
  'Too cool': ['dreads2', 'smile', BROWN, MINT, 'sunglasses'],
  Mohawk: ['mohawk', 'driven', LIGHT, ROSE],
  'Heart eyes': ['medium2', 'lovingGrin1', TAN, ROSE],
  'Hat trick': ['hatHip', 'smile', TAN, PEACH, 'sunglasses2'],
  Cyclops: ['mohawk2', 'cyclops', '8fe3b0', LILAC],
};

const DEFAULT_FACES: Option<'face'>[] = ['smile', 'cute'];

/** Assigned at random, so they are bears, which assume no skin tone or gender. */
export const DEFAULT_AVATARS: AvatarDesign[] = DEFAULT_FACES.flatMap((face) =>
  [LILAC, MINT, LEMON, PEACH, SKY, ROSE].map((color): AvatarDesign => [
    'bear',
    face,
    'ffffff',
    color,
  ]),
);

export function drawAvatar(
  [head, face, skinColor, backgroundColor, accessory]: AvatarDesign,
  size: number,
): Buffer {
  const avatar = createAvatar(openPeeps, {
    seed: `${head}-${face}-${backgroundColor}`,
    size,
    scale: 92,
    translateX: -3,
    translateY: 5,
    head: [head],
    face: [face],
    skinColor: [skinColor],
    backgroundColor: [backgroundColor],
    accessories: accessory ? [accessory] : [],
    accessoriesProbability: accessory ? 100 : 0,
    facialHairProbability: 0,
    maskProbability: 0,
  });
  return Buffer.from(avatar.toString());
}
