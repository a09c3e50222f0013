import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { answerDialog, chooseMenuAction, pickDate } from "@/test/device";
import { fakeApi, recordRequests, stubResponse } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { openPolicy, POLICY_ID } from "@/test/open-policy";
import { pressButton } from "@/test/user-actions";

async function openSheet(menuAction: string) {
  await openPolicy();
  chooseMenuAction(menuAction);
  await screen.findByRole("button", { name: "Cancel" });
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe("Rename", () => {
  it("shows the new name on the policy", async () => {
    await openSheet("Rename");

    typeText("Name", " Ski trip ");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Ski trip" })).toBeOnTheScreen();
  });

  it.each([
    [" ", "Enter a name."],
    ["x".repeat(61), "Use 60 characters or fewer."],
  ])("refuses the name %j", async (name, expectedMessage) => {
    await openSheet("Rename");

    typeText("Name", name);
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("keeps the typed name when saving fails", async () => {
    fakeApi.use(http.patch("*/policies/:id", () => HttpResponse.error()));
    await openSheet("Rename");

    typeText("Name", "Ski trip");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/can't reach Coverlight/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ski trip");
  });

  it.each([
    ["Keep editing", "/rename-policy"],
    ["Discard", `/policies/${POLICY_ID}`],
  ])("follows the answer %j when cancelled with changes", async (answer, expectedPathname) => {
    await openSheet("Rename");
    typeText("Name", "Ski trip");

    await pressButton("Cancel");
    await answerDialog(answer);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe("Edit details", () => {
  it("sends only the fields that changed", async () => {
    const requests = recordRequests("patch", `/policies/${POLICY_ID}`);
    await openSheet("Edit details");

    typeText("Premium", "12,50");
    pickDate("Renewal date", new Date(2040, 5, 3));
    await pressButton("Save");

    await waitFor(() => expect(requests).toEqual([{ premiumAmount: 12.5, endDate: "2040-06-03" }]));
  });

  it("refuses a negative premium", async () => {
    await openSheet("Edit details");

    typeText("Premium", "-5");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/0 or more/);
  });

  it("refuses a renewal date before the start date", async () => {
    await openSheet("Edit details");

    pickDate("Renewal date", new Date(2001, 0, 1));
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/after the start date/);
  });
});

describe("Link renewal", () => {
  it("links the policy to the chosen one", async () => {
    fakePolicies.addPolicy({ name: "Old travel" });
    stubResponse("get", `/policies/${POLICY_ID}/changes`, {
      summary: "",
      scopeNote: null,
      changes: [],
    });
    await openSheet("Link as a renewal");

    await userEvent.press(await screen.findByRole("radio", { name: /Old travel/ }));
    await pressButton("Save");

    expect(await screen.findByText("No changes since last year")).toBeOnTheScreen();
  });

  it("doesn't offer another person's policy", async () => {
    fakePolicies.addPolicy({ isOwner: false });

    await openSheet("Link as a renewal");

    expect(screen.getByText("No other policy to link")).toBeOnTheScreen();
  });
});
