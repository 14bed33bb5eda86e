import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { Account, AccountClass, BirthDate } from '../../contract/accounts';
import { deleteAccount, downloadAccountData, fetchAccount, submitBirthDate } from '../api/account';
import { useSessionStore } from '../stores/sessionStore';
import { useWrite, type Write } from './useWrite';

const SUSPENSION_POLL_INTERVAL_MS = 60_000;

export type Viewer = { account: Account | undefined; currentClass: AccountClass | undefined };

/** Changes in the same render as the route guards, so a screen never sees a viewer it excludes. */
export const ViewerContext = createContext<Viewer>({ account: undefined, currentClass: undefined });

export function useAccountQuery(): UseQueryResult<Account> {
  const token = useSessionStore((state) => state.token);
  return useQuery({
    queryKey: ['account'],
    queryFn: fetchAccount,
    enabled: token !== null,
    // No event announces that a suspension has run out.
    refetchInterval: ({ state }) =>
      state.data?.user.suspension ? SUSPENSION_POLL_INTERVAL_MS : false,
  });
}

export function useViewer(): Viewer {
  return useContext(ViewerContext);
}

export function useAccount(): Account {
  const { account } = useViewer();
  if (!account) throw new Error('useAccount() requires a route that is guarded by a session.');
  return account;
}

export function useCurrentClass(): AccountClass {
  const { currentClass } = useViewer();
  if (!currentClass)
    throw new Error('useCurrentClass() requires a route that is guarded by a class.');
  return currentClass;
}

export function useDeleteAccount(): Write {
  return useWrite(deleteAccount, [], 'Your account is deleted');
}

export function useDownloadAccountData(): Write {
  return useWrite(downloadAccountData, []);
}

export function useSubmitBirthDate(): Write<BirthDate, { needsMonth: boolean }> {
  return useWrite(submitBirthDate, ['account']);
}
