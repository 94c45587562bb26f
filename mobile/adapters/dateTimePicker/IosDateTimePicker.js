import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PickerDialog from './PickerDialog';
import { formatWallClockTime, parseWallClockTime, PICKER_TIME_ZONE } from './wallClock';

const IosDateTimePicker = ({ title, value, minimumValue, onConfirm, onCancel }) => {
  const { i18n } = useTranslation();
  // The wheel shows the minimum in place of an earlier value, and reports no change for it.
  const [selectedValue, setSelectedValue] = useState(
    minimumValue && value < minimumValue ? minimumValue : value,
  );

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        accessibilityLabel={title}
        locale={i18n.language}
        timeZoneName={PICKER_TIME_ZONE}
        value={parseWallClockTime(selectedValue)}
        minimumDate={parseWallClockTime(minimumValue)}
        onValueChange={(_event, date) => setSelectedValue(formatWallClockTime(date))}
      />
    </PickerDialog>
  );
};

export default IosDateTimePicker;
