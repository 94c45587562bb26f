import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../../components/Field';
import FormScreen from '../../../../components/FormScreen';
import Notice from '../../../../components/Notice';
import { spacing } from '../../../../constants/theme';
import { useAudienceName } from '../../hooks/useAudienceName';
import { combineBodies, findUniqueLines } from '../articleFields';
import VersionOption from './VersionOption';

const isBodyField = (name) => name.startsWith('body');

/** `onResolve` gets the new value of each field whose local value was not kept. */
const ConflictResolver = ({ conflict: { local, newer, conflictingFields }, onResolve }) => {
  const { t } = useTranslation();
  const getAudienceName = useAudienceName();
  const [choices, setChoices] = useState({});
  const getChoice = (name) => choices[name] ?? (isBodyField(name) ? 'both' : 'local');

  const describeValue = (name, version, otherVersion) => {
    if (name === 'city') return getAudienceName(version.city);
    if (!isBodyField(name)) return version[name] || t('magazine.conflict.empty');
    return (
      findUniqueLines(version[name], otherVersion[name]).join('\n') ||
      t('magazine.conflict.noUniqueLines')
    );
  };

  const listOptions = (name) => [
    ['local', describeValue(name, local, newer)],
    ['newer', describeValue(name, newer, local)],
    ...(isBodyField(name) ? [['both', t('magazine.conflict.bothDetail')]] : []),
  ];

  const resolveConflict = () => {
    const entries = conflictingFields
      .filter((name) => getChoice(name) !== 'local')
      .map((name) => [
        name,
        getChoice(name) === 'both' ? combineBodies(local[name], newer[name]) : newer[name],
      ]);
    onResolve(Object.fromEntries(entries));
  };

  return (
    <FormScreen
      title={t('magazine.conflict.title')}
      submitLabel={t('magazine.conflict.resolve')}
      requiresWrite={false}
      onSubmit={resolveConflict}
    >
      <Notice icon="git-compare-outline" text={t('magazine.conflict.message')} />
      {conflictingFields.map((name) => (
        <Field key={name} label={t(`magazine.fields.${name}`)}>
          <View role="radiogroup" aria-label={t(`magazine.fields.${name}`)} style={styles.options}>
            {listOptions(name).map(([choice, content]) => (
              <VersionOption
                key={choice}
                label={t(`magazine.conflict.choices.${choice}`)}
                content={content}
                isSelected={getChoice(name) === choice}
                onPress={() => setChoices({ ...choices, [name]: choice })}
              />
            ))}
          </View>
        </Field>
      ))}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});

export default ConflictResolver;
