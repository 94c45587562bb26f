import PickerDialog from '@guzhi/mobile/adapters/dateTimePicker/PickerDialog';
import { colors, radii, spacing } from '@guzhi/mobile/constants/theme';
import { useState } from 'react';

const DateTimePicker = ({ title, value, minimumValue, onConfirm, onCancel }) => {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(selectedValue || value)}
      onCancel={onCancel}
    >
      <input
        type="datetime-local"
        aria-label={title}
        value={selectedValue}
        min={minimumValue}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={inputStyle}
      />
    </PickerDialog>
  );
};

const inputStyle = {
  margin: spacing.lg,
  padding: spacing.md,
  border: 'none',
  borderRadius: radii.md,
  background: colors.input,
  color: colors.text,
  colorScheme: 'dark',
  font: '18px system-ui, sans-serif',
};

export default DateTimePicker;
