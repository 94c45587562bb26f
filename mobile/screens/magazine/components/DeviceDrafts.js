import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { getDraftKind } from '../editor/articleFields';
import { useDeviceDrafts } from '../hooks/useDeviceDrafts';

/** Read from the device, so that edits stay reachable after another editor deletes their article. */
const DeviceDrafts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLocalizedName = useLocalizedName();
  const drafts = useDeviceDrafts();
  if (drafts.length === 0) return null;

  return (
    <RowGroup title={t('magazine.desk.deviceDrafts')} style={styles.group}>
      {drafts.map(({ article, fields }) => (
        <ListRow
          key={getDraftKind(article.id)}
          icon="phone-portrait-outline"
          title={getLocalizedName(fields, 'title').trim() || t('magazine.desk.untitled')}
          onPress={() => navigation.navigate('ArticleEditor', { id: article.id })}
        />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  group: { marginVertical: spacing.sm },
});

export default DeviceDrafts;
