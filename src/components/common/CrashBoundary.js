import { Component } from "react";
import { View } from "react-native";
import { translate } from "../../state/app/languageStore";
import Button from "./Button";
import StatusMessage from "./messages/StatusMessage";

/** Keeps a screen's crash to that screen. `onLeave` is for screens that cover the tab bar. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { children, onLeave } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <View className="flex-1 bg-page">
        <StatusMessage
          icon="bug-outline"
          title={translate("common.crashed")}
          message={translate("common.crashedHelp")}
          actionTitle={translate("common.retry")}
          onAction={() => this.setState({ hasCrashed: false })}
        >
          {onLeave && <Button title={translate("common.back")} tone="quiet" onPress={onLeave} />}
        </StatusMessage>
      </View>
    );
  }
}
