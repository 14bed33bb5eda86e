import type { ComponentProps, ReactNode } from 'react';

import { Touchable } from '../ui/Touchable';
import { getAccessibleName, openDestination, type Destination } from './destinations';

type Props = Pick<ComponentProps<typeof Touchable>, 'style' | 'children'> & {
  destination: Destination;
  isSelected: boolean;
};

export function DestinationTab({ destination, isSelected, style, children }: Props): ReactNode {
  return (
    <Touchable
      role="tab"
      aria-label={getAccessibleName(destination)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={destination.label}
      onPress={() => openDestination(destination)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
