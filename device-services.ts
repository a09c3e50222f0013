import { Appearance, Linking } from "react-native";

import { NativeDatePicker } from "@/components/native/native-date-picker";
import { NativeMenu } from "@/components/native/native-menu";
import { NativeSegmentedControl } from "@/components/native/native-segmented-control";
import { NativeSwitch } from "@/components/native/native-switch";
import { NativeTabNavigator } from "@/components/native/native-tab-navigator";
import { NativeWebView } from "@/components/native/native-web-view";
import { systemBackgroundTask } from "@/libs/services/background-task";
import { unavailableBilling } from "@/libs/services/billing";
import { confirmWithAlert } from "@/libs/services/confirm-action";
import { deviceDraftFileStore } from "@/libs/services/draft-file-store";
import { systemFileSharer } from "@/libs/services/file-sharer";
import { createGoogleSignIn } from "@/libs/services/google-sign-in";
import { systemNotifier } from "@/libs/services/notifier";
import { filePageStore } from "@/libs/services/page-store";
import type { Services } from "@/libs/services/services";
import { shareText } from "@/libs/services/share-text";
import { secureTokenStorage } from "@/libs/services/token-storage";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: secureTokenStorage,
    pageStore: filePageStore,
    draftFileStore: deviceDraftFileStore,
    fileSharer: systemFileSharer,
    shareText,
    billing: unavailableBilling,
    notifier: systemNotifier,
    backgroundTask: systemBackgroundTask,
    openSettings: () => Linking.openSettings(),
    requestGoogleIdToken: createGoogleSignIn({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    confirmAction: confirmWithAlert,
    setColorScheme: Appearance.setColorScheme,

    sheetPresenter: { presentation: "formSheet" },
    TabNavigator: NativeTabNavigator,
    Menu: NativeMenu,
    DatePicker: NativeDatePicker,
    Switch: NativeSwitch,
    SegmentedControl: NativeSegmentedControl,
    WebView: NativeWebView,
  };
}
