import { useTranslation } from 'react-i18next';

import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import { playLightHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import PlaceForm from './components/PlaceForm';
import { usePlace } from './hooks/usePlace';

/** Adds a place to the user's city, or edits the place `id`. */
const PlaceFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id } = route.params ?? {};
  const { city } = useCurrentUser();
  const placeQuery = usePlace(id);
  const place = placeQuery.isPlaceholderData ? undefined : placeQuery.data;
  // A draft's pin belongs to one city.
  const draft = useDraft(id ? `place:${id}` : `place:new:${city.id}`);
  const title = t(id ? 'places.edit' : 'places.add');

  const handleSaved = (savedPlace) => {
    if (id) navigation.goBack();
    else navigation.replace('PlaceDetail', { id: savedPlace.id });
    playLightHaptic();
    showToast(t(id ? 'places.form.updated' : 'places.form.added'));
  };

  if (!draft.isLoaded) return <Screen title={title} />;
  if (id && !place) {
    return (
      <Screen title={title}>
        <QueryFallback query={placeQuery} />
      </Screen>
    );
  }

  return (
    <PlaceForm
      title={title}
      place={place}
      city={place?.city ?? city}
      draft={draft}
      onSaved={handleSaved}
    />
  );
};

export default PlaceFormScreen;
