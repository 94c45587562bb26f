import { parseMarkdown } from '@guzhi/contract/markdown';
import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import { colors, radii, spacing } from '../../../../constants/theme';
import Figure from './Figure';
import InlineText from './InlineText';
import Paragraph from './Paragraph';
import Table from './Table';

const renderBlocks = (nodes, scope) =>
  nodes.map((node, index) => <Fragment key={index}>{RENDERERS[node.type](node, scope)}</Fragment>);

const renderList = ({ start, children }, scope) => (
  <View style={styles.list}>
    {children.map((item, index) => (
      <View key={index} style={styles.listItem}>
        <AppText color="primary" style={[styles.text, styles.marker]}>
          {start === null ? '•' : `${start + index}.`}
        </AppText>
        <View style={styles.listItemContent}>{renderBlocks(item.children, scope)}</View>
      </View>
    ))}
  </View>
);

const RENDERERS = {
  heading: ({ children, depth }, { linkPreviews }) => (
    <InlineText
      role="heading"
      variant={depth <= 2 ? 'heading' : 'subheading'}
      nodes={children}
      linkPreviews={linkPreviews}
      style={styles.heading}
    />
  ),
  paragraph: (node, { linkPreviews, color }) => (
    <Paragraph node={node} linkPreviews={linkPreviews} color={color} style={styles.text} />
  ),
  quote: ({ children }, scope) => (
    <View style={styles.quote}>{renderBlocks(children, { ...scope, color: 'textSecondary' })}</View>
  ),
  list: renderList,
  table: (node, { linkPreviews }) => <Table node={node} linkPreviews={linkPreviews} />,
  image: ({ mediaId, caption }, { images }) => (
    <Figure image={images.find(({ id }) => id === mediaId)} caption={caption} />
  ),
  codeBlock: ({ text }) => (
    <AppText variant="small" selectable style={styles.codeBlock}>
      {text}
    </AppText>
  ),
  rule: () => <View style={styles.rule} />,
};

const MarkdownBody = ({ markdown, images, linkPreviews }) => {
  const nodes = useMemo(() => parseMarkdown(markdown), [markdown]);

  return <View style={styles.body}>{renderBlocks(nodes, { images, linkPreviews })}</View>;
};

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  text: { lineHeight: 28 },
  heading: { marginTop: spacing.gutter },
  quote: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: 20, fontWeight: '600' },
  listItemContent: { flex: 1, gap: spacing.sm },
  codeBlock: { padding: spacing.gutter, borderRadius: radii.md, backgroundColor: colors.input },
  rule: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
});

export default MarkdownBody;
