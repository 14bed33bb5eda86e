import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { AccountClass } from '../../../contract/accounts';
import { useAccount, useCurrentClass } from '../../hooks/useAccount';
import { selectClass } from '../../stores/sessionStore';
import { useIsWide } from '../../theme/useIsWide';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CountBadge } from '../ui/CountBadge';
import { FieldBox, Hint } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { OptionList, type Option } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

type Props = { variant: 'field' } | { variant: 'heading'; caption: string };

/** Shows the current class, and opens the list of the user's classes. */
export function ClassSwitcher(props: Props): ReactNode {
  const currentClass = useCurrentClass();
  const otherClasses = useAccount().classes.filter(({ id }) => id !== currentClass.id);
  const otherRequestCount = otherClasses.reduce((sum, other) => sum + other.joinRequestCount, 0);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={`${currentClass.name}, switch class`} onPress={() => setIsOpen(true)}>
        {props.variant === 'field' ? (
          <FieldBox>
            <Column fills>
              <AppText variant="label">{currentClass.name}</AppText>
            </Column>
            <CountBadge count={otherRequestCount} />
            <Icon name="chevron-down" />
          </FieldBox>
        ) : (
          <>
            <Hint>{props.caption}</Hint>
            <Row gap={4}>
              <AppText variant="heading">{currentClass.name}</AppText>
              <Icon name="chevron-down" size={16} />
            </Row>
          </>
        )}
      </Touchable>
      {isOpen && <ClassListSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The switcher of a console screen. In a wide window the side rail has it instead. */
export function ConsoleClassSwitcher(): ReactNode {
  return useIsWide() ? null : <ClassSwitcher variant="field" />;
}

function buildClassOption({ id, name, joinRequestCount }: AccountClass): Option<string> {
  return {
    value: id,
    label: name,
    detail: joinRequestCount > 0 ? `${joinRequestCount} waiting to join` : undefined,
  };
}

function ClassListSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { user, classes } = useAccount();
  const isStudent = user.role === 'student';

  return (
    <Sheet title="Your classes" onClose={onClose}>
      <OptionList
        label="Class"
        options={classes.filter(({ status }) => status === 'active').map(buildClassOption)}
        value={useCurrentClass().id}
        onChange={(classId) => {
          onClose();
          selectClass(classId);
        }}
      />
      {classes
        .filter(({ status }) => status === 'pending')
        .map(({ id, name }) => (
          <ListRow key={id} title={name} subtitle="Waiting for your teacher" />
        ))}
      <Button
        label={isStudent ? 'Join another class' : 'Create a class'}
        icon="add"
        variant="neutral"
        onPress={() => {
          onClose();
          router.push(isStudent ? '/join' : '/create-class');
        }}
      />
    </Sheet>
  );
}
