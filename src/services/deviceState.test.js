import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { appState } from './appState';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitAppStates(states) {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => handleChange(state));
}

test.each([
  ['a system prompt does not leave the foreground', ['inactive', 'active'], [true]],
  [
    'a switch to another app and back is reported once each way',
    ['inactive', 'background', 'active'],
    [true, false, true],
  ],
])('%s', (name, states, expected) => {
  const reportedValues = [];
  appState.subscribe((isForeground) => reportedValues.push(isForeground));

  emitAppStates(states);

  expect(reportedValues).toEqual(expected);
});

test('the network state is read again on a return to the foreground', () => {
  network.subscribe(jest.fn());

  emitAppStates(['background', 'active']);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
