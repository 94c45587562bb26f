import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatWallClockTime, parseWallClockTime, PICKER_TIME_ZONE } from './wallClock';

/**
 * Android has no combined mode, so the time dialog follows the date dialog. The library's
 * component is not used, because a re-render resets the dialog's selection.
 */
const AndroidDateTimePicker = ({ value, minimumValue, onConfirm, onCancel }) => {
  const confirmDate = useEffectEvent((date) => onConfirm(formatWallClockTime(date)));

  const openDialogs = useEffectEvent(() => {
    const openDialog = (options, onSelect) =>
      DateTimePickerAndroid.open({
        ...options,
        timeZoneName: PICKER_TIME_ZONE,
        onValueChange: (_event, date) => onSelect(date),
        onDismiss: onCancel,
        onError: onCancel,
      });

    openDialog(
      {
        mode: 'date',
        value: parseWallClockTime(value),
        minimumDate: parseWallClockTime(minimumValue),
      },
      (day) => openDialog({ mode: 'time', value: day }, (date) => confirmDate(date)),
    );
  });

  useEffect(() => {
    openDialogs();
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

export default AndroidDateTimePicker;
