import SavedScreen from './SavedScreen';

export default { Saved: SavedScreen };
