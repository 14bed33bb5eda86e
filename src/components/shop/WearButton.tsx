import type { ReactNode } from 'react';

import type { ShopItem } from '../../../contract/shop';
import { useSaveProfile } from '../../hooks/useProfiles';
import { WriteButton } from '../ui/Button';

type Props = { item: ShopItem; isCompact?: boolean; onWorn?: () => void };

export function WearButton({ item, isCompact, onWorn }: Props): ReactNode {
  const save = useSaveProfile();
  const changes = item.kind === 'avatar' ? { avatarItemId: item.id } : { frameItemId: item.id };
  return (
    <WriteButton
      label={isCompact ? 'Wear' : 'Wear it now'}
      accessibleName={isCompact ? `Wear ${item.name}` : undefined}
      variant={isCompact ? 'neutral' : 'primary'}
      isCompact={isCompact}
      isBusy={save.isPending}
      onPress={() => save.mutate(changes, { onSuccess: onWorn })}
    />
  );
}
