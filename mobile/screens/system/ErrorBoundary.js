import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import CrashScreen from './CrashScreen';

/** Replaces the app after a render error. Restarting mounts the whole tree again. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

export default ErrorBoundary;
