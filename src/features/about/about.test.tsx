import { openApp, press, screen } from '../../../test/app';
import { version } from '../../../package.json';
import { Router } from '../../app/router';

async function openPage(name, options = {}) {
  const app = await openApp(options);
  Object.assign(app.fakes.share, { text: jest.fn(async () => 'cancelled'), copy: jest.fn(async () => 'copied') });
  Object.assign(app.fakes.photos, { list: async () => [] });
  await press(/^Settings/);
  await press(name);
  return app;
}

const openSelfTest = (options?) => openPage(/^Check this tablet/, options);
const reported = (line) => expect(screen.getByText(/^Family Fridge Display/)).toHaveTextContent(line, { exact: false });

test('About shows the version and each library’s own notice', async () => {
  await openPage(/^About/);
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  await press('Show the licences');
  await press(/^mobx-react-lite/);
  expect(screen.getByText(/Copyright.*Permission is hereby granted/s)).toBeOnTheScreen();
});

test('the self-test tries the hardware, asks what it cannot know, and copies a result', async () => {
  const { board, fakes } = await openSelfTest();
  await press('Try Storage');
  await press('Try Time zones');
  expect(await board.data.readCold('binParts')).toEqual([]);

  await press('Try Sound');
  expect(fakes.sound.state.samples).toBe(1);
  await press('No: Sound');

  await press('Try Notification');
  expect(fakes.notifications.state.alerts.get('self-test').at).toBe(Date.now() + 10_000);
  await press('Yes: Notification');
  expect(fakes.notifications.state.alerts.size).toBe(0);

  await press('Try Sharing');
  await press('Yes: Sharing');
  await press('Try Staying awake');
  await press('Copy');
  expect(fakes.share.copy.mock.lastCall[0].split('\n')).toEqual([
    `Family Fridge Display ${version}`,
    'Test tablet',
    'en-GB, Europe/London',
    '',
    'Storage: Works',
    'Time zones: Works',
    'Sound: Did not work',
    'Notification: Works',
    'Camera: Not tried',
    'Photo picker: Not tried',
    'Sharing: Works',
    'Staying awake: Not answered',
  ]);
});

test('a refusal or an error fails its own step and says why', async () => {
  const { board, fakes } = await openSelfTest({ settings: { keepAwake: false } });
  fakes.notifications.state.status = 'denied';
  jest.spyOn(fakes.sound, 'sample').mockRejectedValue(new Error('Cannot load alarm.wav'));
  jest.spyOn(board.data, 'commit').mockRejectedValue(new Error('disk is full'));
  for (const step of ['Storage', 'Sound', 'Notification', 'Staying awake', 'Time zones']) await press(`Try ${step}`);
  reported('Storage: Did not work. Error: disk is full');
  reported('Sound: Did not work. Error: Cannot load alarm.wav');
  reported('Notification: Did not work. Notifications are not allowed');
  reported('Staying awake: Did not work. Turn on Keep screen awake');
  reported('Time zones: Works');
  expect(fakes.screen.state.awake).toBe(false);
});

test('a camera that will not load fails its step; one that loads opens the door test', async () => {
  const { board } = await openSelfTest();
  const go = jest.spyOn(board.get(Router), 'to').mockImplementation(() => {});
  jest.spyOn(board, 'capability').mockRejectedValueOnce(new Error('The camera module did not load'));
  await press('Try Camera');
  reported('Camera: Did not work. Error: The camera module did not load');
  expect(go).not.toHaveBeenCalled();
  await press('Try Camera');
  expect(go).toHaveBeenCalledWith('DoorTest');
  await press('Yes: Camera');
  reported('Camera: Works');
});
