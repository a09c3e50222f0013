import { Alert } from "react-native";

import { answerDialog } from "@/test/device";

import { confirmWithAlert } from "../confirm-action";

const CONFIRMATION = {
  title: "Delete Car?",
  message: "Its documents go too.",
  confirmLabel: "Delete",
};

it.each([
  ["Delete", true],
  ["Cancel", false],
])("resolves a press on %s to %s", async (buttonLabel, expectedResult) => {
  const result = confirmWithAlert(CONFIRMATION);

  await answerDialog(buttonLabel);

  await expect(result).resolves.toBe(expectedResult);
});

it("resolves to false when Android's back button dismisses the dialog", async () => {
  jest
    .mocked(Alert.alert)
    .mockImplementationOnce((_title, _message, _buttons, options) => options.onDismiss());

  await expect(confirmWithAlert(CONFIRMATION)).resolves.toBe(false);
});
