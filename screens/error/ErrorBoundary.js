import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { ErrorScreen } from './ErrorScreen.js';

/** Reports an error that `children` throw and shows ErrorScreen, whose retry mounts them anew. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.reportError(error);
    // An error during launch comes before the first screen, which would have hidden the splash.
    SplashScreen.hide();
  }

  render() {
    return this.state.hasFailed ? (
      <ErrorScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
