import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { getDisplayName } from '../../../utils/users';
import { useUnblockUser } from '../hooks/useBlocks';

const BlockedUserRow = ({ user }) => {
  const { t } = useTranslation();
  const { mutate: unblockUser, isPending } = useUnblockUser();
  const name = getDisplayName(user, t);

  return (
    <Card style={styles.card}>
      <ListRow
        left={<Avatar user={user} />}
        title={name}
        subtitle={formatDate(user.createdAt, t)}
        right={
          <Button
            label={t('safety.blocks.unblock')}
            aria-label={t('safety.blocks.unblockUser', { name })}
            variant="secondary"
            size="small"
            isLoading={isPending}
            onPress={() => unblockUser(user.id)}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});

export default memo(BlockedUserRow);
