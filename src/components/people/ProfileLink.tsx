import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Person } from '../../../contract/common';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { FramedAvatar } from './FramedAvatar';

type PersonProps = {
  person: Person;
  /** The class to view the profile in. Defaults to the current one. */
  classId?: string;
};

export function openProfile(userId: string, classId?: string): void {
  router.push({ pathname: '/student/[id]', params: { id: userId, ...(classId && { classId }) } });
}

export function ProfileLink({
  person,
  classId,
  style,
  children,
}: PersonProps & { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return (
    <Touchable
      aria-label={`${person.displayName}'s profile`}
      onPress={() => openProfile(person.userId, classId)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

/** An avatar and name that open the person's profile. */
export function PersonRow({
  person,
  classId,
  subtitle,
  trailing = null,
}: PersonProps & { subtitle?: string; trailing?: ReactNode }): ReactNode {
  return (
    <ListRow
      leading={<FramedAvatar person={person} size={40} />}
      title={person.displayName}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() => openProfile(person.userId, classId)}
    />
  );
}
