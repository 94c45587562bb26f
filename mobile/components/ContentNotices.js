import { useTranslation } from 'react-i18next';

import HiddenNotice from './HiddenNotice';
import Notice from './Notice';

const ContentNotices = ({ content, style }) => {
  const { t } = useTranslation();
  const isHidden = content.status === 'hidden' || content.isHidden;

  return (
    <>
      {isHidden && <HiddenNotice content={content} style={style} />}
      {content.hasScamWarning && (
        <Notice icon="warning" text={t('common.notices.scamWarning')} style={style} />
      )}
    </>
  );
};

export default ContentNotices;
