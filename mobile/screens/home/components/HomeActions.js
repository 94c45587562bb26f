import NotificationBell from '../../notifications/components/NotificationBell';
import AccountButton from './AccountButton';

/** The buttons at the right of Home's header, from left to right. */
const HomeActions = () => (
  <>
    <NotificationBell />
    <AccountButton />
  </>
);

export default HomeActions;
