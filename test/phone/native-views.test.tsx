import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import { AndroidDateTimePicker } from '../../native/views/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../native/views/IosDateTimePicker';
import { Skeleton } from '../../native/views/Skeleton';

const PICKED_TIME = Date.UTC(2027, 4, 20, 2, 30);
const PICKER_PROPS = {
  mode: 'date',
  value: 0,
  timeZone: 'Asia/Kolkata',
  displayValue: '1 Jan 1970',
  accessibilityLabel: 'Date',
  textColor: '#000000',
  accentColor: '#62C268',
  fontFamily: 'NotoSans-Regular',
} as const;

test('the iOS picker reports the picked time in epoch milliseconds', () => {
  const onChange = jest.fn();
  render(<IosDateTimePicker {...PICKER_PROPS} onChange={onChange} />);

  const hostPicker = screen
    .UNSAFE_getByType(DateTimePicker)
    .findByType('RNDateTimePicker');
  fireEvent(hostPicker, 'change', { nativeEvent: { timestamp: PICKED_TIME } });

  expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
});

test("the Android field opens the dialog in the session's time zone", () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();
  render(<AndroidDateTimePicker {...PICKER_PROPS} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Date' }));

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'date', timeZoneName: 'Asia/Kolkata' }),
  );
});

test("the skeleton's shimmer fills the placeholder", () => {
  jest.useFakeTimers();
  render(
    <Skeleton backgroundColor="#F1F1F1" highlightColor="#FFFFFF">
      <View />
    </Skeleton>,
  );

  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 300, height: 80 } },
  });

  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toMatchObject({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
});
