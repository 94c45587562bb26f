import { useTranslation } from 'react-i18next';

import Notice from './Notice';

const ContentNotices = ({ content, style }) => {
  const { t } = useTranslation();
  const isHidden = content.status === 'hidden' || content.isHidden;

  return (
    <>
      {isHidden && (
        <Notice icon="eye-off" color="blue" text={t('common.notices.underReview')} style={style} />
      )}
      {content.hasScamWarning && (
        <Notice icon="warning" text={t('common.notices.scamWarning')} style={style} />
      )}
    </>
  );
};

export default ContentNotices;
