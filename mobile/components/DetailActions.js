import { buildShareUrl } from '@guzhi/contract/links';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../hooks/useAdapters';
import SaveButton from '../screens/saved/components/SaveButton';
import { copyText } from '../utils/clipboard';
import { showErrorToast } from '../utils/toast';
import MenuButton from './MenuButton';

/** The header actions of a detail screen. `target` is `{type, id, title}`. */
const DetailActions = ({ target }) => {
  const { t } = useTranslation();
  const { shareSheet, transport } = useAdapters();
  const url = buildShareUrl(transport.apiUrl, target);

  const actions = [
    {
      label: t('common.shareTo'),
      icon: 'share-outline',
      onPress: () => shareSheet.shareLink({ title: target.title, url }).catch(showErrorToast),
    },
    { label: t('common.copyLink'), icon: 'link-outline', onPress: () => copyText(url) },
  ];

  return (
    <>
      <SaveButton target={target} />
      <MenuButton icon="share-outline" label={t('common.share')} actions={actions} />
    </>
  );
};

export default DetailActions;
