import { useTranslation } from 'react-i18next';

import ChipRow from '../../../components/ChipRow';

const TagFilter = ({ tags, selectedTag, onChange }) => {
  const { t } = useTranslation();
  // A tag tapped on a post may be too rare to be among the city's top tags.
  const shownTags = selectedTag && !tags.includes(selectedTag) ? [selectedTag, ...tags] : tags;
  if (shownTags.length === 0) return null;

  const options = [
    { value: null, label: t('forum.allTags') },
    ...shownTags.map((tag) => ({ value: tag, label: `#${tag}` })),
  ];

  return (
    <ChipRow
      label={t('forum.tagFilter')}
      options={options}
      value={selectedTag}
      onChange={onChange}
    />
  );
};

export default TagFilter;
