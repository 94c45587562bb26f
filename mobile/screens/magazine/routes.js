import ArticleEditorScreen from './ArticleEditorScreen';
import ArticleScreen from './ArticleScreen';
import EditorDashboardScreen from './EditorDashboardScreen';
import MagazineScreen from './MagazineScreen';

export default {
  Magazine: MagazineScreen,
  Article: ArticleScreen,
  EditorDashboard: EditorDashboardScreen,
  ArticleEditor: ArticleEditorScreen,
};
