import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

import type { WebViewProps } from "@/libs/services/controls";

const INLINE_PAGE_URL = "about:blank";

export function NativeWebView({ accessibilityLabel, html, style }: WebViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      // A URL outside originWhitelist opens in the browser, so all must reach the check below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_PAGE_URL}
      style={style}
    />
  );
}
