import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../../hooks/useCurrentUser';

/** Returns `openForum({tag?, publishedPostId?})`, which pops back to the Forum tab. */
export const useOpenForum = () => {
  const navigation = useNavigation();
  const { cityId } = useCurrentUser();

  return (params) =>
    navigation.navigate('Tabs', { screen: 'Forum', params: { ...params, cityId } }, { pop: true });
};
