import ModerationActionScreen from './ModerationActionScreen';
import ModerationItemScreen from './ModerationItemScreen';
import ModerationQueueScreen from './ModerationQueueScreen';

export default {
  ModerationAction: ModerationActionScreen,
  ModerationItem: ModerationItemScreen,
  ModerationQueue: ModerationQueueScreen,
};
