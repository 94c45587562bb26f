import { parseShareUrl } from '@guzhi/contract/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import AppText from '../../../../components/AppText';
import { colors } from '../../../../constants/theme';
import { useAdapters } from '../../../../hooks/useAdapters';
import { useOpenContent } from '../../../../hooks/useOpenContent';
import { openExternalUrl } from '../../../../utils/externalLinks';

/** The inline `nodes` of one paragraph, heading or table cell. */
const InlineText = ({ nodes, linkPreviews, ...textProps }) => {
  const { t } = useTranslation();
  const { transport } = useAdapters();
  const openContent = useOpenContent();

  const renderLink = ({ url, children }, key) => {
    const target =
      linkPreviews.find((preview) => preview.url === url) ?? parseShareUrl(transport.apiUrl, url);
    const bareLabel = target ? (target.title ?? t(`common.contentLinks.${target.type}`)) : url;

    return (
      <Text
        key={key}
        role="link"
        onPress={() => (target ? openContent(target) : openExternalUrl(url))}
        style={styles.link}
      >
        {children.length > 0 ? children.map(renderNode) : bareLabel}
      </Text>
    );
  };

  const renderNode = (node, key) => {
    if (node.type === 'text') return node.text;
    if (node.type === 'image') return node.caption;
    if (node.type === 'link') return renderLink(node, key);
    return (
      <Text key={key} style={styles[node.type]}>
        {node.text ?? node.children.map(renderNode)}
      </Text>
    );
  };

  return (
    <AppText selectable {...textProps}>
      {nodes.map(renderNode)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.input, color: colors.amber },
  link: { color: colors.primary, textDecorationLine: 'underline' },
});

export default InlineText;
