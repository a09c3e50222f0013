import { Switch } from "@expo/ui";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { chooseMenuAction, pickDate, selectSegment, toggleSwitch } from "@/test/device";

import { NativeDatePicker } from "../native-date-picker";
import { NativeMenu } from "../native-menu";
import { NativeSegmentedControl } from "../native-segmented-control";
import { NativeSwitch } from "../native-switch";
import { NativeWebView } from "../native-web-view";

describe("NativeMenu", () => {
  it("runs only the chosen action", () => {
    const pressedIds = [];
    const actions = ["Rename", "Delete"].map((id) => ({
      id,
      title: id,
      onPress: () => pressedIds.push(id),
    }));
    render(<NativeMenu accessibilityLabel="More" actions={actions} />);

    chooseMenuAction("Delete");

    expect(pressedIds).toEqual(["Delete"]);
  });

  it("presents its trigger as a labelled button", () => {
    render(<NativeMenu accessibilityLabel="More" actions={[]} />);

    expect(screen.getByRole("button", { name: "More" })).toBeOnTheScreen();
  });
});

describe("NativeSwitch", () => {
  function renderSwitch(props = {}) {
    const onValueChange = jest.fn();
    render(
      <NativeSwitch
        accessibilityLabel="Car"
        value={false}
        onValueChange={onValueChange}
        {...props}
      />,
    );
    return onValueChange;
  }

  it("reports a touch on the native switch", () => {
    const onValueChange = renderSwitch();

    screen.UNSAFE_getByType(Switch).props.onValueChange(true);

    expect(onValueChange).toHaveBeenCalledWith(true);
  });

  it("toggles when a screen reader activates it", () => {
    const onValueChange = renderSwitch({ value: true });

    toggleSwitch("Car");

    expect(onValueChange).toHaveBeenCalledWith(false);
  });

  it("ignores a screen reader while disabled", () => {
    const onValueChange = renderSwitch({ disabled: true });

    toggleSwitch("Car");

    expect(onValueChange).not.toHaveBeenCalled();
  });
});

describe("NativeSegmentedControl", () => {
  it("reports the index of the selected segment", () => {
    const onChange = jest.fn();
    render(
      <NativeSegmentedControl
        labels={["7 days", "14 days"]}
        selectedIndex={0}
        onChange={onChange}
      />,
    );

    selectSegment("14 days");

    expect(onChange).toHaveBeenCalledWith(1);
  });
});

describe("NativeDatePicker", () => {
  it("reports the picked date", () => {
    const onChange = jest.fn();
    render(
      <NativeDatePicker
        accessibilityLabel="Ends"
        value={new Date(2027, 0, 1)}
        onChange={onChange}
      />,
    );

    pickDate("Ends", new Date(2027, 5, 3));

    expect(onChange).toHaveBeenCalledWith(new Date(2027, 5, 3));
  });
});

describe("NativeWebView", () => {
  it.each([
    ["about:blank", true],
    ["https://insurer.example", false],
  ])("lets the page load %s: %s", (url, expected) => {
    render(<NativeWebView accessibilityLabel="Page 1" html="<p>Cover</p>" />);

    const isAllowed = fireEvent(screen.getByLabelText("Page 1"), "shouldStartLoadWithRequest", {
      url,
    });

    expect(isAllowed).toBe(expected);
  });
});
