import AccountStandingScreen from './AccountStandingScreen';
import AppealScreen from './AppealScreen';
import BlockedUsersScreen from './BlockedUsersScreen';
import ReportScreen from './ReportScreen';

export default {
  AccountStanding: AccountStandingScreen,
  Appeal: AppealScreen,
  BlockedUsers: BlockedUsersScreen,
  Report: ReportScreen,
};
