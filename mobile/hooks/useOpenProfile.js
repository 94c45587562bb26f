import { useNavigation } from '@react-navigation/native';

/** Returns `openProfile(user)`. Profile shows the fields of `user` while the rest loads. */
export const useOpenProfile = () => {
  const navigation = useNavigation();
  return (user) => navigation.navigate('Profile', { id: user.id, placeholder: user });
};
