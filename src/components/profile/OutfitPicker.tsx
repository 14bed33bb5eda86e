import type { ReactNode } from 'react';

import type { ProfileFields } from '../../../contract/profiles';
import { useOwnedItems } from '../../hooks/useShop';
import { FramedAvatar } from '../people/FramedAvatar';
import { Column } from '../ui/Layout';
import { Picker } from '../ui/Picker';

type Outfit = Pick<ProfileFields, 'avatarItemId' | 'frameItemId'>;

type Props = Outfit & {
  defaultAvatarUrl: string;
  onChange: (name: keyof Outfit, itemId: string | null) => void;
};

/** Chooses an avatar and a frame from the owned items, with a preview of the two together. */
export function OutfitPicker({
  avatarItemId,
  frameItemId,
  defaultAvatarUrl,
  onChange,
}: Props): ReactNode {
  const avatars = [
    { id: null, name: 'Starter bear', imageUrl: defaultAvatarUrl },
    ...useOwnedItems('avatar'),
  ];
  const frames = [{ id: null, name: 'No frame', imageUrl: null }, ...useOwnedItems('frame')];
  const avatarUrl = avatars.find(({ id }) => id === avatarItemId)?.imageUrl ?? defaultAvatarUrl;
  const frameUrl = frames.find(({ id }) => id === frameItemId)?.imageUrl ?? null;

  return (
    <>
      <Column isCentered>
        <FramedAvatar person={{ avatarUrl, frameUrl }} size={112} />
      </Column>
      <Picker
        label="Avatar"
        value={avatarItemId}
        onChange={(itemId) => onChange('avatarItemId', itemId)}
        options={avatars.map(({ id, name, imageUrl }) => ({
          value: id,
          label: name,
          leading: <FramedAvatar person={{ avatarUrl: imageUrl, frameUrl: null }} />,
        }))}
      />
      <Picker
        label="Frame"
        hint="Get more avatars and frames in the Shop."
        value={frameItemId}
        onChange={(itemId) => onChange('frameItemId', itemId)}
        options={frames.map(({ id, name, imageUrl }) => ({
          value: id,
          label: name,
          leading: <FramedAvatar person={{ avatarUrl, frameUrl: imageUrl }} />,
        }))}
      />
    </>
  );
}
