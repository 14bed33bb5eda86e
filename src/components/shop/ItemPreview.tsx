import type { ReactNode } from 'react';

import type { Gif } from '../../../contract/common';
import type { ItemKind } from '../../../contract/enums';
import { useAccount } from '../../hooks/useAccount';
import { FramedAvatar } from '../people/FramedAvatar';
import { PausableGif } from './PausableGif';

type Props = { item: Gif & { kind: ItemKind }; size: number };

/** Shows an item as it would look together with what the viewer is wearing. */
export function ItemPreview({ item, size }: Props): ReactNode {
  const { avatarUrl, frameUrl } = useAccount().user;
  if (item.kind === 'gif') return <PausableGif gif={item} size={size} />;

  const person =
    item.kind === 'avatar'
      ? { avatarUrl: item.imageUrl, frameUrl }
      : { avatarUrl, frameUrl: item.imageUrl };
  return <FramedAvatar person={person} size={size} />;
}
