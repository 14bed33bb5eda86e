import { useState, type ReactNode } from 'react';

import type { ShopItem } from '../contract/shop';
import { formatCount } from '../contract/text';
import { EditItemSheet, NewItemSheet } from '../src/components/school/ItemSheet';
import { ItemGrid } from '../src/components/shop/ItemGrid';
import { Button } from '../src/components/ui/Button';
import { Hint } from '../src/components/ui/Field';
import { IconButton } from '../src/components/ui/IconButton';
import { Column } from '../src/components/ui/Layout';
import { Screen } from '../src/components/ui/Screen';

export default function CatalogueRoute(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<ShopItem | null>(null);

  function renderAction(item: ShopItem): ReactNode {
    return (
      <Column gap={8}>
        <Hint isCentered>{item.isActive ? formatCount(item.price, 'coin') : 'Retired'}</Hint>
        <Button
          label="Edit"
          accessibleName={`Edit ${item.name}`}
          variant="neutral"
          isCompact
          onPress={() => setEditedItem(item)}
        />
      </Column>
    );
  }

  return (
    <Screen
      title="Shop catalogue"
      exit="back"
      isConsole
      action={<IconButton icon="add" label="Add an item" onPress={() => setIsAdding(true)} />}
    >
      <ItemGrid renderAction={renderAction} />
      {isAdding && <NewItemSheet onClose={() => setIsAdding(false)} />}
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  );
}
