import EditReplyScreen from './EditReplyScreen';
import PostDetailScreen from './PostDetailScreen';

export default { PostDetail: PostDetailScreen, EditReply: EditReplyScreen };
