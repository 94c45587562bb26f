import ContentMenu from '../../../components/ContentMenu';
import DetailActions from '../../../components/DetailActions';
import { useHostActions } from '../hooks/useHostActions';

/** Event Detail's header buttons. */
const EventActions = ({ event }) => {
  const hostActions = useHostActions(event);
  const { id, title, host } = event;

  return (
    <>
      <DetailActions target={{ type: 'event', id, title }} />
      <ContentMenu
        target={{ type: 'event', id, authorId: host.id, authorName: host.displayName }}
        ownActions={hostActions}
      />
    </>
  );
};

export default EventActions;
