import { buildShareUrl } from '@guzhi/contract/links';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useAdapters } from '../../../hooks/useAdapters';
import { copyText } from '../../../utils/clipboard';
import { showToast } from '../../../utils/toast';
import { formatEventTimes } from '../eventTimes';
import { useZoneLabel } from '../hooks/useZoneLabel';

const EventFacts = ({ event, canAddToCalendar }) => {
  const { t } = useTranslation();
  const { calendar, transport } = useAdapters();
  const zoneLabel = useZoneLabel(event);
  const { id, title, startAt, endAt, timeZone, venue } = event;

  const addToCalendar = () => {
    const notes = buildShareUrl(transport.apiUrl, { type: 'event', id });
    calendar
      .addEvent({ title, startAt, endAt, timeZone, location: venue, notes })
      .catch(() => showToast(t('events.detail.calendarFailed'), 'error'));
  };

  return (
    <RowGroup>
      <ListRow icon="time" title={formatEventTimes(event, t)} subtitle={zoneLabel} />
      <ListRow
        icon="location"
        title={venue}
        right={
          <IconButton
            icon="copy-outline"
            color="textSecondary"
            label={t('location.copyAddress')}
            onPress={() => copyText(venue)}
          />
        }
      />
      {canAddToCalendar && (
        <ListRow icon="calendar" title={t('events.detail.addToCalendar')} onPress={addToCalendar} />
      )}
    </RowGroup>
  );
};

export default EventFacts;
