import { MAX_TAG_COUNT } from '@guzhi/contract/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import Field from '../../../components/Field';
import Input from '../../../components/Input';
import { spacing } from '../../../constants/theme';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useTags } from '../hooks/useTags';
import { endsWithSeparator, mergeTags, parseTags } from '../parseTags';

// An invalid tag gives an array of errors by index, and too many tags give a single error.
const getFirstMessage = (error) => [error].flat().find(Boolean)?.message;

/** Edits two form values: `tags`, shown as chips, and `tagText`, which is still being typed. */
const TagField = ({ form, cityId, readOnly }) => {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const {
    field: { ref, value: tags },
    fieldState,
  } = useController({ control, name: 'tags' });
  const {
    field: { value: text, onChange: setText },
  } = useController({ control, name: 'tagText' });

  const typedTags = parseTags(text);
  const { data: matchingTags = [] } = useTags(cityId, useDebouncedValue(typedTags.at(-1) ?? ''));
  const suggestions = mergeTags(typedTags.slice(-1), matchingTags).filter(
    (tag) => !tags.includes(tag),
  );
  // Below the suggestions, an error would be behind the keyboard.
  const canAddTag = tags.length < MAX_TAG_COUNT && !fieldState.invalid;

  const setTags = (nextTags) => setValue('tags', nextTags, { shouldValidate: true });

  const addTags = (addedTags) => {
    setTags(mergeTags(tags, addedTags));
    setText('');
  };

  // A separator ends any pinyin composition, so clearing the input here cuts nothing.
  const handleChangeText = (nextText) =>
    endsWithSeparator(nextText) ? addTags(parseTags(nextText)) : setText(nextText);

  return (
    <Field
      label={t('forum.compose.tagsLabel')}
      isOptional
      counter={`${tags.length}/${MAX_TAG_COUNT}`}
      isOverLimit={tags.length > MAX_TAG_COUNT}
      error={getFirstMessage(fieldState.error)}
    >
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              disabled={readOnly}
              label={`#${tag}`}
              isSelected
              onRemove={() => setTags(tags.filter((otherTag) => otherTag !== tag))}
            />
          ))}
        </View>
      )}
      <Input
        ref={ref}
        aria-label={t('forum.compose.tagsLabel')}
        placeholder={t('forum.compose.tagsPlaceholder')}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => addTags(typedTags)}
        hasError={fieldState.invalid}
        readOnly={readOnly}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
      />
      {canAddTag && suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              disabled={readOnly}
              icon="add"
              label={tag}
              aria-label={t('forum.compose.addTag', { tag })}
              onPress={() => addTags([...typedTags.slice(0, -1), tag])}
            />
          ))}
        </ScrollView>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  suggestions: { gap: spacing.sm },
});

export default TagField;
