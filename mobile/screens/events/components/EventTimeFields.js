import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import SelectField from '../../../components/SelectField';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCloseOnBlur } from '../../../hooks/useCloseOnBlur';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { formatDateTime } from '../../../utils/dates';
import { shiftEndLocal, suggestStartLocal } from '../eventTimes';

const FIELD_NAMES = ['startLocal', 'endLocal'];

const EventTimeFields = ({ form: { control, setValue }, city }) => {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const getLocalizedName = useLocalizedName();
  const [openFieldName, setOpenFieldName] = useState(null);
  const [startLocal, endLocal] = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const times = { startLocal, endLocal };
  const zoneHint = t('events.form.zoneHint', { city: getLocalizedName(city) });

  const openPicker = (fieldName) => {
    Keyboard.dismiss();
    setOpenFieldName(fieldName);
  };

  const closePicker = () => setOpenFieldName(null);
  useCloseOnBlur(closePicker, openFieldName !== null);

  const handleConfirm = (wallClock) => {
    setValue(openFieldName, wallClock, { shouldValidate: true });
    if (openFieldName === 'startLocal') {
      setValue('endLocal', shiftEndLocal(times, wallClock), { shouldValidate: true });
    }
    closePicker();
  };

  return (
    <>
      {FIELD_NAMES.map((fieldName) => (
        <SelectField
          key={fieldName}
          icon="time-outline"
          label={t(`events.form.${fieldName}`)}
          placeholder={t('events.form.timePlaceholder')}
          value={times[fieldName] && formatDateTime(times[fieldName], t)}
          hint={fieldName === 'endLocal' ? zoneHint : undefined}
          error={errors[fieldName]?.message}
          onPress={() => openPicker(fieldName)}
        />
      ))}
      {openFieldName && (
        <DateTimePicker
          title={t(`events.form.${openFieldName}`)}
          value={times[openFieldName] || suggestStartLocal()}
          minimumValue={(openFieldName === 'endLocal' && startLocal) || undefined}
          onConfirm={handleConfirm}
          onCancel={closePicker}
        />
      )}
    </>
  );
};

export default EventTimeFields;
