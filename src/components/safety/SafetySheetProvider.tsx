import { createContext, useContext, useState, type ReactNode } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../ui/IconButton';
import { SafetySheet, type SafetySubject } from './SafetySheet';

const OpenSheetContext = createContext<((subject: SafetySubject) => void) | null>(null);

/** Hosts the sheet above a list, so that a half-written report survives its item leaving the list. */
export function SafetySheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [subject, setSubject] = useState<SafetySubject | null>(null);
  return (
    <OpenSheetContext value={setSubject}>
      {children}
      {subject && <SafetySheet {...subject} onClose={() => setSubject(null)} />}
    </OpenSheetContext>
  );
}

export function useOpenSafetySheet(): (subject: SafetySubject) => void {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSafetySheet() requires a SafetySheetProvider.');
  return openSheet;
}

/** The ⋯ button of a note or post. Nobody reports their own content, so its author has none. */
export function SafetyMenuButton(subject: SafetySubject): ReactNode {
  const openSheet = useOpenSafetySheet();
  if (subject.author.userId === useAccount().user.id) return null;

  const label = `Options for ${subject.author.displayName}'s ${subject.target.targetType}`;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      label={label}
      onPress={() => openSheet(subject)}
    />
  );
}
