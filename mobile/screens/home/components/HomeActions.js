import AccountButton from './AccountButton';

/** The buttons at the right of Home's header, from left to right. */
const HomeActions = () => (
  <>
    <AccountButton />
  </>
);

export default HomeActions;
