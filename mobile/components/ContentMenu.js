import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSafetyActions } from '../hooks/useSafetyActions';
import MenuButton from './MenuButton';

/**
 * The menu of any content. `target` is `{type, id, authorId, authorName}`. `actions` are
 * for every viewer and `ownActions` for the author, both in ActionSheet's shape.
 */
const ContentMenu = ({ target, actions = [], ownActions = [], ...buttonProps }) => {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === target.authorId;
  const safetyActions = useSafetyActions(target);
  const menuActions = [...actions, ...(isOwn ? ownActions : []), ...safetyActions].filter(Boolean);
  if (menuActions.length === 0) return null;

  return (
    <MenuButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      actions={menuActions}
      {...buttonProps}
    />
  );
};

export default ContentMenu;
