import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow';

const EditorDeskRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="newspaper-outline"
      title={t('magazine.desk.title')}
      onPress={() => navigation.navigate('EditorDashboard')}
    />
  );
};

export default EditorDeskRow;
