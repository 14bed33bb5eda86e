import type { ReactNode } from 'react';

import type { ShopItem } from '../../../contract/shop';
import { formatCount } from '../../../contract/text';
import { useAccount } from '../../hooks/useAccount';
import { useBuyItem } from '../../hooks/useShop';
import { startCelebration } from '../../stores/noticeStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Confirmation } from '../ui/Confirmation';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { ItemPreview } from './ItemPreview';
import { WearButton } from './WearButton';

type Props = { item: ShopItem; onClose: () => void };

/** Confirms a purchase, then offers to wear the item. */
export function PurchaseSheet({ item, onClose }: Props): ReactNode {
  const { coins } = useAccount().balance;
  const purchase = useBuyItem();

  return (
    <Sheet title={item.owned ? `${item.name} is yours` : `Buy ${item.name}?`} onClose={onClose}>
      <Column isCentered>
        <ItemPreview item={item} size={144} />
      </Column>
      {item.owned ? (
        <Column gap={8}>
          {item.kind === 'gif' ? (
            <AppText tone="quiet" isCentered>
              It shows on your profile, and you can add it to any note.
            </AppText>
          ) : (
            <WearButton item={item} onWorn={onClose} />
          )}
          <Button
            label={item.kind === 'gif' ? 'Done' : 'Later'}
            variant="text"
            isCompact
            onPress={onClose}
          />
        </Column>
      ) : (
        <Confirmation
          message={`You have ${formatCount(coins, 'coin')}. Your points and rank stay the same.`}
          confirmLabel={`Buy for ${formatCount(item.price, 'coin')}`}
          write={purchase}
          onConfirm={() =>
            purchase.mutate(
              { itemId: item.id, price: item.price },
              { onSuccess: () => startCelebration('Nice choice!') },
            )
          }
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
