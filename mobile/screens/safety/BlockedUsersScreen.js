import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import BlockedUserRow from './components/BlockedUserRow';
import { useBlocks } from './hooks/useBlocks';

const renderItem = ({ item }) => <BlockedUserRow user={item} />;

const BlockedUsersScreen = () => {
  const { t } = useTranslation();
  const query = useBlocks();

  return (
    <Screen title={t('safety.blocks.title')}>
      <PagedList
        query={query}
        renderItem={renderItem}
        header={
          query.items.length > 0 && (
            <AppText variant="small" color="textSecondary" style={styles.explanation}>
              {t('safety.blocks.explanation')}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="ban-outline"
            title={t('safety.blocks.emptyTitle')}
            message={t('safety.blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  explanation: { marginVertical: spacing.sm },
});

export default BlockedUsersScreen;
