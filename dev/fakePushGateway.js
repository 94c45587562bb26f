const NOTIFICATION_EVENT = 'notification:created';

const addHandler = (handlers, handler) => {
  handlers.add(handler);
  return () => handlers.delete(handler);
};

/** A PushGateway that passes `{title, body, onClick}` to `display` in place of the system. */
export const createFakePushGateway = ({
  socket,
  formatNotification,
  display,
  initialPermissionStatus = 'undetermined',
}) => {
  let permissionStatus = initialPermissionStatus;
  const openHandlers = new Set();

  const displayNotification = (notification) => {
    const text = formatNotification(notification);
    if (!text) return;
    display({ ...text, onClick: () => openHandlers.forEach((handler) => handler(notification)) });
  };

  return {
    getPermissionStatus: async () => permissionStatus,
    async register() {
      if (permissionStatus === 'denied') return null;
      permissionStatus = 'granted';
      socket
        .off(NOTIFICATION_EVENT, displayNotification)
        .on(NOTIFICATION_EVENT, displayNotification);
      return 'fake-push-token';
    },
    async unregister() {
      socket.off(NOTIFICATION_EVENT, displayNotification);
    },
    onMessage(handler) {
      socket.on(NOTIFICATION_EVENT, handler);
      return () => socket.off(NOTIFICATION_EVENT, handler);
    },
    onOpen: (handler) => addHandler(openHandlers, handler),
  };
};
