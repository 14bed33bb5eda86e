import { beforeEach, expect, test, vi } from 'vitest';

import { grantKudos, removeStudent } from '../support/actions';
import { createClassroom } from '../support/builders';
import { setUpServer } from '../support/setUpServer';

const appendRows = vi.fn();
const server = setUpServer({ parts: { sheetSink: { appendRows } } });
beforeEach(() => void appendRows.mockReset());

async function exportScores({ classId, teacher }) {
  const { body, headers } = await teacher.send('POST /classes/:id/export', {
    params: { id: classId },
  });
  return {
    lines: body.toString('utf8').split('\r\n').slice(0, -1),
    sheetResult: headers.get('Sheet-Result'),
  };
}

test('the file has a BOM, a header and one row per active student, zeros included', async () => {
  const classroom = await createClassroom(server, {
    students: [{ name: 'Zoë Nguyễn' }, { name: 'Amy, "A"' }, { name: 'Removed' }],
  });
  await grantKudos(classroom, classroom.students[0], 10);
  await removeStudent(classroom, classroom.students[2]);

  expect((await exportScores(classroom)).lines).toEqual([
    '\uFEFFterm,class,name,kudos,props,total,timestamp',
    'Spring term,Biology 9B,"Amy, ""A""",0,0,0,2027-01-07T12:00:00.000Z',
    'Spring term,Biology 9B,Zoë Nguyễn,10,0,10,2027-01-07T12:00:00.000Z',
  ]);
});

test.each(['=Sam', '+Sam', '-Sam', '@Sam'])('the name %s stays text', async (name) => {
  const { lines } = await exportScores(await createClassroom(server, { students: [{ name }] }));
  expect(lines[1]).toContain(`,"'${name}",`);
});

test('the rows are appended to the sheet', async () => {
  await exportScores(await createClassroom(server, { students: [{ name: 'Sam' }] }));
  expect(appendRows).toHaveBeenCalledExactlyOnceWith([
    expect.objectContaining({ name: 'Sam', total: 0 }),
  ]);
});

test('the file is returned when the sheet fails', async () => {
  appendRows.mockRejectedValue(new Error('Quota exceeded'));
  const { lines, sheetResult } = await exportScores(await createClassroom(server, { students: 1 }));
  expect([lines.length, sheetResult]).toEqual([2, 'failed']);
});
