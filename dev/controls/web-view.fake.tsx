import type { ReactElement } from "react";
import { View } from "react-native";

import type { WebViewProps } from "@/libs/services/controls";

export function FakeWebView({ accessibilityLabel, html, style }: WebViewProps): ReactElement {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        title={accessibilityLabel}
        srcDoc={html}
        sandbox="allow-scripts"
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
