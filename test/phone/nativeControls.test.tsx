import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { launchApp, listRequests, pressControl } from './launchApp';

async function pickDate(label, date) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
  await pressControl(new RegExp(label));
  await act(async () =>
    jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0].onValueChange({}, date),
  );
}

test("the platform's date picker sets a calendar day in local time", async () => {
  const server = await launchApp('founder', '/create-school');
  fireEvent.changeText(screen.getByLabelText('School name'), 'Hillside');
  await pickDate('End date', new Date(2090, 2, 26, 23, 30));
  await pressControl('Create school');
  expect(JSON.parse(listRequests(server, 'POST /schools')[0].data).term.endDate).toBe('2090-03-26');
});

test("Android's Back closes a sheet", async () => {
  await launchApp('student', '/home');
  await pressControl(/switch class/);
  expect(screen.getByText('Your classes')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Your classes')).toBeNull();
});

test('a class link fills in the code', async () => {
  await launchApp('newcomer', '/join?code=k7qm4x');
  expect(await screen.findByLabelText('Class code')).toHaveDisplayValue('K7QM4X');
});
