// Both pickers take and report `YYYY-MM-DD` strings. Android's is a system dialog that opens when
// mounted (`isDialog`); iOS's is an inline calendar that the app shows in a sheet.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext.js';
import { parseCalendarDate, toCalendarDate } from '../utils/calendarDate.js';

function toNativeProps({ value, maximumDate, onChange }) {
  return {
    mode: 'date',
    value: parseCalendarDate(value),
    maximumDate: maximumDate && endOfDay(parseCalendarDate(maximumDate)),
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };
}

// The library's Android component reopens whenever a callback changes, so this opens it once.
function AndroidDatePicker(props) {
  const { reportError } = useAdapters().crashReporter;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toNativeProps(props),
      onDismiss: props.onDismiss,
      // Without a dismissal the field would stay open and ignore further presses.
      onError(error) {
        reportError(error);
        props.onDismiss();
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}
AndroidDatePicker.isDialog = true;

function IosDatePicker({ language, isDark, accentColor, ...props }) {
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      display="inline"
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
