import SegmentedTabs from './SegmentedTabs';

// Each language is named in itself, so that its readers find it in either interface.
const LANGUAGE_OPTIONS = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
];

const LanguageToggle = (tabsProps) => <SegmentedTabs options={LANGUAGE_OPTIONS} {...tabsProps} />;

export default LanguageToggle;
