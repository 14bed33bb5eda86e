import { useState, type ReactNode } from 'react';

import type { StaffMember } from '../contract/staff';
import { AppointmentSheet } from '../src/components/school/AppointmentSheet';
import { WriteButton } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { ListRow } from '../src/components/ui/ListRow';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { capitalizeWord } from '../src/format/names';
import { useStaff } from '../src/hooks/useSchool';

export default function StaffRoute(): ReactNode {
  const [sheet, setSheet] = useState<{ member: StaffMember | null } | null>(null);

  return (
    <Screen
      title="Staff"
      exit="back"
      footer={
        <WriteButton label="Appoint staff" icon="add" onPress={() => setSheet({ member: null })} />
      }
    >
      <QueryContent query={useStaff()}>
        {({ items }) => (
          <Card hasDividers>
            {items.map((member) => (
              <ListRow
                key={member.userId ?? member.email}
                icon={member.userId ? 'person-outline' : 'time-outline'}
                tone={member.userId ? 'link' : 'warning'}
                title={member.displayName ?? member.email}
                subtitle={`${capitalizeWord(member.role)} · ${member.userId ? member.email : 'Not signed in yet'}`}
                onPress={() => setSheet({ member })}
              />
            ))}
          </Card>
        )}
      </QueryContent>
      {sheet && <AppointmentSheet member={sheet.member} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
