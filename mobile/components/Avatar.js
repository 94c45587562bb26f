import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { avatarColors, colors, withAlpha } from '../constants/theme';
import Icon from './Icon';

const pickColor = (displayName) => {
  const checksum = [...displayName].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
};

/** Decorative: the user's name is always beside it or on the control around it. */
const Avatar = ({ user, size = 40, style }) => {
  const circleStyle = [styles.circle, { width: size, height: size, borderRadius: size / 2 }];

  if (user?.avatarUrl) {
    return (
      <View style={[circleStyle, style]} aria-hidden>
        <Image
          source={user.avatarUrl}
          recyclingKey={user.avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  if (!user?.displayName) {
    return (
      <View style={[circleStyle, style]}>
        <Icon name="person" size={size / 2} color="textSecondary" />
      </View>
    );
  }

  const color = pickColor(user.displayName);
  const [initial] = user.displayName;

  return (
    <View style={[circleStyle, { backgroundColor: withAlpha(color, 0.18) }, style]} aria-hidden>
      <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.42 }]}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  initial: { fontWeight: '600' },
});

export default Avatar;
