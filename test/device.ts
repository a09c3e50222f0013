// Does what a user or the system does to the native controls, which render no text under Jest.
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { MenuView } from "@expo/ui/community/menu";
import { SegmentedControl } from "@expo/ui/community/segmented-control";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Alert, AppState, Platform } from "react-native";

import { NativeDatePicker } from "@/components/native/native-date-picker";

/** Chooses from the topmost menu that has an action with this `title`. */
export function chooseMenuAction(title: string) {
  const findAction = (menu) => menu.props.actions.find((action) => action.title === title);
  const menu = screen.UNSAFE_getAllByType(MenuView).findLast(findAction);
  if (!menu) throw new Error(`No menu has an action titled "${title}".`);
  act(() => void menu.props.onPressAction({ nativeEvent: { event: findAction(menu).id } }));
}

export function getMenuActionTitles(): string[] {
  return screen
    .UNSAFE_queryAllByType(MenuView)
    .flatMap((menu) => menu.props.actions.map((action) => action.title));
}

/** Selects the first segment whose label starts with `label`. */
export function selectSegment(label: string) {
  const findIndex = (control) => control.props.values.findIndex((value) => value.startsWith(label));
  const control = screen
    .UNSAFE_getAllByType(SegmentedControl)
    .find((candidate) => findIndex(candidate) >= 0);
  if (!control) throw new Error(`No segment's label starts with "${label}".`);
  act(
    () =>
      void control.props.onChange({ nativeEvent: { selectedSegmentIndex: findIndex(control) } }),
  );
}

export function toggleSwitch(name: string | RegExp) {
  fireEvent(screen.getByRole("switch", { name }), "accessibilityAction");
}

export function pickDate(accessibilityLabel: string, date: Date) {
  const field = screen
    .UNSAFE_getAllByType(NativeDatePicker)
    .find((picker) => picker.props.accessibilityLabel === accessibilityLabel);
  if (!field) throw new Error(`No date picker is labelled "${accessibilityLabel}".`);
  if (Platform.OS === "android") fireEvent.press(within(field).getByRole("button"));
  act(() => void field.findByType(DateTimePicker).props.onValueChange({}, date));
}

/** Presses a button of the newest confirmation dialog. */
export async function answerDialog(buttonLabel: string) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [, , buttons] = jest.mocked(Alert.alert).mock.lastCall;
  const button = buttons.find(({ text }) => text === buttonLabel);
  if (!button) throw new Error(`The dialog has no button labelled "${buttonLabel}".`);
  await act(async () => button.onPress());
}

export function setNetworkConnected(isConnected: boolean) {
  const subscriptions = jest.mocked(NetInfo.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([listener]) => listener({ isConnected })));
}

export function setAppState(state: "active" | "background") {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([event, listener]) => event === "change" && listener(state)));
}
