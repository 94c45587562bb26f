import { useTranslation } from 'react-i18next';

import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import { playLightHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import EventForm from './components/EventForm';
import { useEditableEvent } from './hooks/useEventQueries';

const TITLE_KEYS = { create: 'events.create', edit: 'events.host.edit', copy: 'events.host.copy' };

const getFormMode = ({ id, copyFromId }) => {
  if (id) return 'edit';
  return copyFromId ? 'copy' : 'create';
};

/** Creates an event, edits the event `id`, or copies the event `copyFromId` to next week. */
const EventFormScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const { city } = useCurrentUser();
  const mode = getFormMode(params);
  const sourceId = params.id ?? params.copyFromId;
  const sourceQuery = useEditableEvent(sourceId);
  const sourceEvent = sourceQuery.data;
  // A new event's pin and times belong to one city, and so does its draft.
  const draft = useDraft(`event:${mode}:${sourceId ?? city.id}`);
  const title = t(TITLE_KEYS[mode]);

  const handleSaved = (event) => {
    if (mode === 'edit') navigation.goBack();
    else navigation.replace('EventDetail', { id: event.id });
    playLightHaptic();
    showToast(t(mode === 'edit' ? 'events.form.updated' : 'events.form.published'));
  };

  if (!draft.isLoaded) return <Screen title={title} />;
  if (sourceId && !sourceEvent) {
    return (
      <Screen title={title}>
        <QueryFallback query={sourceQuery} />
      </Screen>
    );
  }

  return (
    <EventForm
      title={title}
      mode={mode}
      sourceEvent={sourceEvent}
      city={sourceEvent?.city ?? city}
      draft={draft}
      onSaved={handleSaved}
    />
  );
};

export default EventFormScreen;
