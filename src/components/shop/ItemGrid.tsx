import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ItemKind } from '../../../contract/enums';
import type { ShopItem } from '../../../contract/shop';
import { useShop } from '../../hooks/useShop';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { Choice } from '../ui/ChipGroup';
import { QueryContent } from '../ui/QueryContent';
import { SectionTabs } from '../ui/SectionTabs';
import { StatusMessage } from '../ui/StatusMessage';
import { ItemPreview } from './ItemPreview';

const KIND_TABS: Choice<ItemKind>[] = [
  { value: 'avatar', label: 'Avatars' },
  { value: 'frame', label: 'Frames' },
  { value: 'gif', label: 'GIFs' },
];

/** Each window width, in text-scaled points, from which the grid gains a column. */
const COLUMN_BREAKPOINTS = [0, 280, 600, 1100, 1300];

type Props = { renderAction: (item: ShopItem) => ReactNode };

/** The catalogue in three tabs. The shop and the admin's catalogue each add their own button. */
export function ItemGrid({ renderAction }: Props): ReactNode {
  const shopQuery = useShop();
  const [kind, setKind] = useState<ItemKind>('avatar');
  const { width, fontScale } = useWindowDimensions();
  const columnCount = COLUMN_BREAKPOINTS.filter(
    (breakpoint) => width / fontScale >= breakpoint,
  ).length;

  function renderGrid(items: ShopItem[]): ReactNode {
    if (items.length === 0)
      return (
        <StatusMessage
          icon="bag-handle-outline"
          title="Nothing here right now"
          message="Try another tab."
        />
      );
    return (
      <View role="list" style={styles.grid}>
        {items.map((item) => (
          <View
            key={item.id}
            role="listitem"
            style={[styles.gridCell, { width: `${99.99 / columnCount}%` }]}
          >
            <Card style={styles.itemCard}>
              <ItemPreview item={item} size={item.kind === 'gif' ? 104 : 88} />
              <AppText variant="label" isCentered>
                {item.name}
              </AppText>
              <View style={styles.actionSlot}>{renderAction(item)}</View>
            </Card>
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionTabs sections={KIND_TABS} value={kind} onChange={setKind} />
      <QueryContent query={shopQuery}>
        {({ items }) => renderGrid(items.filter((item) => item.kind === kind))}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  gridCell: { padding: 6 },
  itemCard: { flexGrow: 1, alignItems: 'center', padding: 12, paddingTop: 20 },
  actionSlot: { alignSelf: 'stretch', marginTop: 'auto' },
});
