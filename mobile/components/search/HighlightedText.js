import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '../../constants/theme';

/** Goes inside an AppText. `highlights` are ordered `{start, end}` ranges of `text`. */
const HighlightedText = ({ text, highlights }) => (
  <>
    {text.slice(0, highlights[0]?.start)}
    {highlights.map(({ start, end }, index) => (
      <Fragment key={start}>
        <Text testID="highlight" style={styles.highlight}>
          {text.slice(start, end)}
        </Text>
        {text.slice(end, highlights[index + 1]?.start)}
      </Fragment>
    ))}
  </>
);

const styles = StyleSheet.create({
  highlight: { color: colors.amber, fontWeight: '700' },
});

export default HighlightedText;
