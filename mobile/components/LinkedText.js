import { findLinks, parseShareUrl } from '@guzhi/contract/links';
import { truncateText } from '@guzhi/contract/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { useAdapters } from '../hooks/useAdapters';
import { useOpenContent } from '../hooks/useOpenContent';
import { openExternalUrl } from '../utils/externalLinks';
import AppText from './AppText';
import LinkPreviewCard from './LinkPreviewCard';

const MAX_LABEL_LENGTH = 24;

/** Splits `text` into plain strings and the link objects between them. */
const splitAtLinks = (text) => {
  const segments = [];
  let index = 0;
  for (const link of findLinks(text)) {
    segments.push(text.slice(index, link.startIndex), link);
    index = link.endIndex;
  }
  return [...segments, text.slice(index)];
};

/** Selectable text with tappable links, followed by the preview card of each in-app link. */
const LinkedText = ({ text, linkPreviews = [], ...textProps }) => {
  const { t } = useTranslation();
  const { transport } = useAdapters();
  const openContent = useOpenContent();
  const segments = useMemo(() => splitAtLinks(text), [text]);

  const getTargetLabel = ({ type, title }) =>
    title ? truncateText(title, MAX_LABEL_LENGTH) : t(`common.contentLinks.${type}`);

  const renderLink = ({ url, startIndex }) => {
    const target =
      linkPreviews.find((preview) => preview.url === url) ?? parseShareUrl(transport.apiUrl, url);

    return (
      <Text
        key={startIndex}
        role="link"
        onPress={() => (target ? openContent(target) : openExternalUrl(url))}
        style={styles.link}
      >
        {target ? getTargetLabel(target) : url}
      </Text>
    );
  };

  return (
    <View style={styles.container}>
      <AppText selectable {...textProps}>
        {segments.map((segment) => (typeof segment === 'string' ? segment : renderLink(segment)))}
      </AppText>
      {linkPreviews.map((preview) => (
        <LinkPreviewCard key={preview.url} preview={preview} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  link: { color: colors.primary, textDecorationLine: 'underline' },
});

export default LinkedText;
