import RootNavigator from './RootNavigator';
import { useSessionStage } from './useSessionStage';
import { useUserEffects } from './useUserEffects';

const AppNavigation = ({ pendingLink }) => {
  const stage = useSessionStage();
  useUserEffects();

  // The key resets the history, so that Back never returns to a screen of the previous stage.
  return stage && <RootNavigator key={stage} stage={stage} pendingLink={pendingLink} />;
};

export default AppNavigation;
