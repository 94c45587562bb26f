import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import { colors, radii, withAlpha } from '../../../constants/theme';
import { getNotificationType } from '../notificationTypes';

const SIZE = 44;

/** The type's icon, which becomes a badge on the avatar when the notification has an actor. */
const NotificationIcon = ({ notification }) => {
  const { icon, color } = getNotificationType(notification);

  if (!notification.actor) {
    return (
      <View style={[styles.circle, { backgroundColor: withAlpha(colors[color], 0.16) }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
    );
  }

  return (
    <View style={styles.circle}>
      <Avatar user={notification.actor} size={SIZE} />
      <View style={[styles.circle, styles.badge, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={11} color="black" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', right: -3, bottom: -3, width: 20, height: 20 },
});

export default NotificationIcon;
