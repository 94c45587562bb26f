import HighlightedText from './HighlightedText';

/** Goes inside a card's title. `match` is set only when the card is a search result. */
const MatchedTitle = ({ text, match }) => {
  const title = match?.titles.find((candidate) => candidate.text === text);
  return title ? <HighlightedText {...title} /> : text;
};

export default MatchedTitle;
