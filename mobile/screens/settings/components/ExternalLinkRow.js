import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';

const ExternalLinkRow = (rowProps) => (
  <ListRow
    role="link"
    right={<Icon name="open-outline" size={18} color="textSecondary" />}
    hasChevron={false}
    {...rowProps}
  />
);

export default ExternalLinkRow;
