import { countGraphemes } from '@guzhi/contract/text';

import Field from './Field';
import Input from './Input';

const MULTILINE_MIN_HEIGHT = 120;

/** `maxGraphemeCount` only drives the counter: a native `maxLength` cuts pinyin being composed. */
const TextField = ({
  label,
  isOptional,
  error,
  hint,
  maxGraphemeCount,
  value,
  multiline,
  minHeight = MULTILINE_MIN_HEIGHT,
  containerStyle,
  style,
  ...inputProps
}) => {
  const text = value ?? '';
  const graphemeCount = maxGraphemeCount ? countGraphemes(text.trim()) : 0;

  return (
    <Field
      label={label}
      isOptional={isOptional}
      error={error}
      hint={hint}
      counter={graphemeCount > 0 ? `${graphemeCount}/${maxGraphemeCount}` : undefined}
      isOverLimit={graphemeCount > maxGraphemeCount}
      style={containerStyle}
    >
      <Input
        aria-label={label}
        value={text}
        hasError={Boolean(error)}
        multiline={multiline}
        style={[multiline && { minHeight }, style]}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
