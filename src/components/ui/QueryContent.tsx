import type { ReactNode } from 'react';

import { useIsOnline } from '../../stores/connectionStore';
import { Button } from './Button';
import { LoadingMessage, StatusMessage } from './StatusMessage';

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached or fresh, or else its loading or failed state. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);

  if (!isOnline) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        tone="warning"
        title="This needs a connection"
        message="It will load by itself when you're back online."
      />
    );
  }
  if (!query.error) return <LoadingMessage />;
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn't load this"
      message={query.error.message}
    >
      <Button label="Try again" variant="neutral" isCompact onPress={query.refetch} />
    </StatusMessage>
  );
}
