import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import RowSkeleton from '../../../components/RowSkeleton';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { usePlace } from '../hooks/usePlace';
import PlaceRow from './PlaceRow';

/** The summary of the marker that the user tapped. */
const SelectedPlace = ({ id }) => {
  const openContent = useOpenContent();
  const { data: place, error, refetch } = usePlace(id);

  if (place) return <PlaceRow place={place} onPress={() => openContent({ type: 'place', id })} />;
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <Card>
      <RowSkeleton />
    </Card>
  );
};

export default SelectedPlace;
