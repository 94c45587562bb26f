import PlaceDetailScreen from './PlaceDetailScreen';
import PlaceFormScreen from './PlaceFormScreen';
import WriteReviewScreen from './WriteReviewScreen';

export default {
  PlaceDetail: PlaceDetailScreen,
  PlaceForm: PlaceFormScreen,
  WriteReview: WriteReviewScreen,
};
