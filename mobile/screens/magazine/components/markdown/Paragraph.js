import { getParagraphLayout } from '@guzhi/contract/markdown';

import LinkPreviewCard from '../../../../components/LinkPreviewCard';
import InlineText from './InlineText';

const Paragraph = ({ node, linkPreviews, ...textProps }) => {
  const { previews, isTextShown } = getParagraphLayout(node, linkPreviews);

  return (
    <>
      {isTextShown && (
        <InlineText nodes={node.children} linkPreviews={linkPreviews} {...textProps} />
      )}
      {previews.map((preview) => (
        <LinkPreviewCard key={preview.url} preview={preview} />
      ))}
    </>
  );
};

export default Paragraph;
