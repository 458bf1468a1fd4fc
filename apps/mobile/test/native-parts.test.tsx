import { LIMITS } from '@alumni/contract';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { MenuSheet, WhenField } from '@/components/ui';
import { SERVER_URL } from '@/constants/server';
import '@/services/network';
import { pickFile, pickPhoto } from '@/services/pickers';
import { press } from './support/app';
import { cachedFiles, offerFile, phone } from './support/phone';

it.each([
  ['date', '2027-04-01', 'Thu 1 Apr 2027', '2027-05-09'],
  ['time', '18:30', '18:30', '07:05'],
] as const)(
  'picks a %s in the platform’s picker, as wall-clock text',
  async (mode, value, shown, expected) => {
    const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    const onChange = jest.fn();
    const picked = new Date(2027, 4, 9, 7, 5);
    render(<WhenField label="When" mode={mode} value={value} onChange={onChange} />, {
      wrapper: NavigationContainer,
    });
    await press(`When: ${shown}`);

    if (Platform.OS === 'ios') {
      fireEvent(screen.getByTestId('when-picker'), 'change', {
        nativeEvent: { timestamp: picked.getTime() },
      });
      await press('Done');
    } else {
      const answer = dialog.mock.lastCall?.[0].onChange as (event: { type: string }, date: Date) => void;
      answer({ type: 'dismissed' }, new Date());
      answer({ type: 'set' }, picked);
    }
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);

it('runs a menu’s action once, and on iOS only after the sheet has gone', async () => {
  const onPress = jest.fn();
  render(
    <MenuSheet open title="More" onClose={() => {}} items={[{ label: 'Report', icon: 'flag', onPress }]} />,
    { wrapper: NavigationContainer },
  );
  await press(/Report/);
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('asks our own server whether the phone is online', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health`, useNativeReachability: false }),
  );
});

describe('pickers', () => {
  it('give nothing when the user backs out', async () => {
    expect(await pickPhoto()).toBeNull();
    expect(await pickFile({ pdf: true })).toBeNull();
  });

  it.each([
    ['IMG_1.HEIC', 'image/heic', 'IMG_1.jpg', 'image/jpeg'],
    ['志望動機.v2.png', 'image/png', '志望動機.v2.png', 'image/png'],
  ])('re-encode %s and delete the original', async (given, givenType, name, type) => {
    offerFile(given, givenType);
    phone.imageSize = { width: 3000, height: 6000 };
    expect(await pickPhoto()).toMatchObject({ name, type });
    expect(phone.savedImages).toMatchObject([{ width: 1100, height: 2200 }]);
    expect(cachedFiles()).toHaveLength(1);
  });

  it('pass a PDF as it is, up to the size limit', async () => {
    offerFile('sheet.pdf', 'application/pdf', Buffer.alloc(LIMITS.fileBytes));
    expect(await pickFile({ pdf: true })).toEqual({
      uri: phone.nextFile?.uri,
      name: 'sheet.pdf',
      type: 'application/pdf',
    });
    offerFile('sheet.pdf', 'application/pdf', Buffer.alloc(LIMITS.fileBytes + 1));
    await expect(pickFile({ pdf: true })).rejects.toThrow('Choose a file of 10 MB or less.');
  });
});
