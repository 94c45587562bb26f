import ComposePostScreen from './ComposePostScreen';
import EditReplyScreen from './EditReplyScreen';
import PostDetailScreen from './PostDetailScreen';

export default {
  PostDetail: PostDetailScreen,
  ComposePost: ComposePostScreen,
  EditReply: EditReplyScreen,
};
