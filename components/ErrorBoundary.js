import { t } from "i18next";
import { Component } from "react";
import { StyleSheet, View } from "react-native";

import EmptyState from "./EmptyState";
import { colors } from "../theme";

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.container}>
        <EmptyState
          illustration="error"
          title={t("common.errorTitle")}
          message={t("errors.unknown")}
          actionLabel={t("common.retry")}
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center", backgroundColor: colors.background },
});
