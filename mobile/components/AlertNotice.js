import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import Notice from './Notice';

/** A Notice that a screen reader announces. */
const AlertNotice = ({ text, ...noticeProps }) => {
  useScreenReaderAlert(text);

  return <Notice role="alert" text={text} {...noticeProps} />;
};

export default AlertNotice;
