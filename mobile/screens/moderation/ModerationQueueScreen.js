import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { spacing } from '../../constants/theme';
import LogList from './components/LogList';
import QueueList from './components/QueueList';

const TAB_NAMES = ['queue', 'log'];

const ModerationQueueScreen = () => {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState('queue');

  return (
    <Screen title={t('moderation.title')}>
      <SegmentedTabs
        options={TAB_NAMES.map((value) => ({ value, label: t(`moderation.${value}.tab`) }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      {tabName === 'queue' ? <QueueList /> : <LogList />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});

export default ModerationQueueScreen;
