import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import { StateCard } from './StateCard';

/** Reports a render error to `onError(error)`, and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    // The recovery screen uses no provider, because the boundary may be above them all.
    return (
      <View style={styles.screen}>
        <StateCard
          variant="error"
          message="Swagat ran into a problem. Your drafts and unsent changes are safe on this phone."
          action={{ title: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: COLORS.primary,
  },
});
