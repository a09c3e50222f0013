import type { Services } from "@/libs/services/services";

import { fakeBackgroundTask } from "./background-task.fake";
import { confirmWithFakeDialog } from "./controls/dialog.fake";
import { FakeDatePicker } from "./controls/date-picker.fake";
import { FakeMenu } from "./controls/menu.fake";
import { FakeSegmentedControl } from "./controls/segmented-control.fake";
import { fakeSheetPresenter } from "./controls/sheet.fake";
import { FakeSwitch } from "./controls/switch.fake";
import { FakeTabNavigator } from "./controls/tab-navigator.fake";
import { FakeWebView } from "./controls/web-view.fake";
import { fakeDraftFileStore } from "./draft-file-store.fake";
import { fakeFileSharer } from "./file-sharer.fake";
import { fakeNotifier } from "./notifier.fake";
import { openFakeSettings } from "./open-settings.fake";
import { fakePageStore } from "./page-store.fake";
import { shareTextInDialog } from "./share-text.fake";
import { fakeTokenStorage } from "./token-storage.fake";

/**
 * Stand-ins for the services that have no web form. Phones load these modules too, so none may
 * touch the DOM at import.
 */
export const previewServices: Partial<Services> = {
  tokenStorage: fakeTokenStorage,
  pageStore: fakePageStore,
  draftFileStore: fakeDraftFileStore,
  fileSharer: fakeFileSharer,
  shareText: shareTextInDialog,
  notifier: fakeNotifier,
  backgroundTask: fakeBackgroundTask,
  openSettings: openFakeSettings,
  confirmAction: confirmWithFakeDialog,
  setColorScheme: () => undefined,

  sheetPresenter: fakeSheetPresenter,
  TabNavigator: FakeTabNavigator,
  Menu: FakeMenu,
  DatePicker: FakeDatePicker,
  Switch: FakeSwitch,
  SegmentedControl: FakeSegmentedControl,
  WebView: FakeWebView,
};
