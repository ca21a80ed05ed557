import { Share } from 'react-native';
import { share } from './share';

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
] as const)('the sheet’s %s is %s', async (action, outcome) => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await share.text('Milk')).toBe(outcome);
  expect(sheet).toHaveBeenCalledWith({ message: 'Milk' });
});

test('a sheet that fails rejects', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await expect(share.text('Milk')).rejects.toThrow('No activity');
});
