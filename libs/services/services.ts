import type { ComponentType } from "react";
import type { Appearance } from "react-native";

import type { BackgroundTask } from "./background-task";
import type { BillingService } from "./billing";
import type { ConfirmAction } from "./confirm-action";
import type {
  DatePickerProps,
  MenuProps,
  SegmentedControlProps,
  SheetPresenter,
  SwitchProps,
  TabNavigatorProps,
  WebViewProps,
} from "./controls";
import type { DraftFileStore } from "./draft-file-store";
import type { FileSharer } from "./file-sharer";
import type { RequestGoogleIdToken } from "./google-sign-in";
import type { Notifier } from "./notifier";
import type { PageStore } from "./page-store";
import type { TokenStorage } from "./token-storage";

/** Everything that an entry point hands to the app. Screens read it with `useServices`. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  pageStore: PageStore;
  draftFileStore: DraftFileStore;
  fileSharer: FileSharer;
  shareText: (subject: string, message: string) => Promise<void>;
  billing: BillingService;
  notifier: Notifier;
  backgroundTask: BackgroundTask;
  /** Opens the app's page in the system's settings, where a refused permission can be granted. */
  openSettings: () => Promise<void>;
  requestGoogleIdToken: RequestGoogleIdToken;
  confirmAction: ConfirmAction;
  /** Makes the system's own views (keyboard, alerts, tab bar) follow the appearance preference. */
  setColorScheme: typeof Appearance.setColorScheme;

  sheetPresenter: SheetPresenter;
  TabNavigator: ComponentType<TabNavigatorProps>;
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Switch: ComponentType<SwitchProps>;
  SegmentedControl: ComponentType<SegmentedControlProps>;
  WebView: ComponentType<WebViewProps>;
}
