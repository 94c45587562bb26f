import { MAX_LENGTH } from '@guzhi/contract/limits';
import { splitGraphemes } from '@guzhi/contract/text';
import { useState } from 'react';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

// The field itself is never cut, because that would break pinyin that is being composed.
export const toSearchText = (input) =>
  [...splitGraphemes(input.trim())].slice(0, MAX_LENGTH.searchQuery).join('');

/** `searchText` follows `input` after a pause in typing, and at once when submitted or cleared. */
export const useSearchText = ({ onSubmit }) => {
  const [input, setInput] = useState('');
  const [submittedInput, setSubmittedInput] = useState('');
  const debouncedInput = useDebouncedValue(input);
  const isImmediate = input === '' || input === submittedInput;

  const submitInput = (text) => {
    setInput(text);
    setSubmittedInput(text);
    onSubmit(toSearchText(text));
  };

  return {
    input,
    setInput,
    submitInput,
    searchText: toSearchText(isImmediate ? input : debouncedInput),
  };
};
