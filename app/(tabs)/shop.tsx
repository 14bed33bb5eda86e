import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { canAfford } from '../../contract/points';
import type { ShopItem } from '../../contract/shop';
import { formatCount } from '../../contract/text';
import { SuspensionNotice } from '../../src/components/safety/SuspensionNotice';
import { ItemGrid } from '../../src/components/shop/ItemGrid';
import { PurchaseSheet } from '../../src/components/shop/PurchaseSheet';
import { WearButton } from '../../src/components/shop/WearButton';
import { WriteButton } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Layout';
import { InfoCard } from '../../src/components/ui/ListRow';
import { Screen } from '../../src/components/ui/Screen';
import { Tag } from '../../src/components/ui/Tag';
import { formatDate } from '../../src/format/dates';
import { useAccount } from '../../src/hooks/useAccount';
import { useShop } from '../../src/hooks/useShop';
import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';

export default memo(function ShopRoute(): ReactNode {
  const { user, balance } = useAccount();
  const shop = useShop().data;
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = shop?.items.find(({ id }) => id === selectedItemId);

  function renderAction(item: ShopItem): ReactNode {
    if (!item.owned) {
      return (
        <WriteButton
          label={`Buy · ${item.price}`}
          accessibleName={`Buy · ${item.price} coins, ${item.name}`}
          isCompact
          isDisabled={!canAfford(balance.coins, item.price) || user.suspension !== null}
          onPress={() => setSelectedItemId(item.id)}
        />
      );
    }
    if (item.kind !== 'gif' && !item.isWorn) return <WearButton item={item} isCompact />;
    return (
      <Column isCentered style={styles.ownedState}>
        <Tag label={item.isWorn ? 'Wearing' : 'Owned'} tone="success" icon="checkmark" />
      </Column>
    );
  }

  return (
    <Screen
      title="Shop"
      isConsole
      action={<Tag label={formatCount(balance.coins, 'coin')} tone="warning" icon="ellipse" />}
    >
      <SuspensionNotice />
      {shop?.coinsResetOn ? (
        <InfoCard
          icon="time-outline"
          tone="warning"
          title={`Coins reset on ${formatDate(shop.coinsResetOn)}`}
          subtitle="A new term starts then. Spend them first: what you buy stays yours."
        />
      ) : null}
      <ItemGrid renderAction={renderAction} />
      <InfoCard
        icon="information-circle-outline"
        title="Spending keeps your rank"
        subtitle="Items stay yours next term"
      />
      {selectedItem && (
        <PurchaseSheet item={selectedItem} onClose={() => setSelectedItemId(null)} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  ownedState: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
