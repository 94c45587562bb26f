import { useState } from 'react';

import Chip from '../../../components/Chip';
import Sheet from '../../../components/Sheet';

/** Opens a sheet with `renderOptions(selectValue)`. With a `valueLabel`, a tap clears the value. */
const FilterChip = ({ label, icon, valueLabel, onChange, renderOptions }) => {
  const [isOpen, setIsOpen] = useState(false);

  const selectValue = (value) => {
    setIsOpen(false);
    onChange(value);
  };

  return (
    <>
      {valueLabel ? (
        <Chip label={valueLabel} isSelected onRemove={() => onChange(null)} />
      ) : (
        <Chip label={label} icon={icon} onPress={() => setIsOpen(true)} />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        {renderOptions(selectValue)}
      </Sheet>
    </>
  );
};

export default FilterChip;
