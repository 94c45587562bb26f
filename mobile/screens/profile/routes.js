import EditProfileScreen from './EditProfileScreen';
import ProfileScreen from './ProfileScreen';

export default { Profile: ProfileScreen, EditProfile: EditProfileScreen };
