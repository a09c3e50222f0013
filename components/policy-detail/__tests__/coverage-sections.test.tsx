import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeItem } from "@/dev/policy-data.fake";
import { chooseMenuAction, selectSegment } from "@/test/device";
import { openPolicy } from "@/test/open-policy";
import { pressButton } from "@/test/user-actions";

function openTieredPolicy() {
  return openPolicy({
    tiers: ["Silver", "Gold"],
    coverageItems: [
      createFakeItem({ title: "Golf clubs", tiers: ["Gold"] }),
      createFakeItem({ title: "Cash", tiers: ["Silver"] }),
    ],
  });
}

function openBooklet() {
  const minorItems = Array.from({ length: 13 }, (_, index) =>
    createFakeItem({ title: `Extra ${index}`, topic: "Extras", isKey: false }),
  );
  return openPolicy({
    coverageItems: [
      createFakeItem(),
      ...minorItems,
      createFakeItem({ kind: "excluded", title: "Volcanic ash" }),
    ],
  });
}

describe("a policy's sections", () => {
  it.each([
    ["Covered", /Lost or stolen bags/],
    ["Not covered", /Unattended bags/],
    ["Limits", /Baggage limit.*£1,500/],
  ])("lists the items under %s", async (section, expectedItem) => {
    await openPolicy();

    selectSegment(section);

    expect(screen.getByRole("button", { name: /bag/i })).toHaveTextContent(expectedItem);
  });

  it("marks optional cover", async () => {
    await openPolicy({ coverageItems: [createFakeItem({ isOptional: true })] });

    expect(screen.getByText("Only if you added it")).toBeOnTheScreen();
  });

  it("names each item's tier until one is chosen", async () => {
    await openTieredPolicy();

    expect(screen.getByRole("button", { name: /Golf clubs/ })).toHaveTextContent(/Gold/);
  });

  it("hides the items of other tiers once one is chosen", async () => {
    await openTieredPolicy();

    chooseMenuAction("Silver");

    await waitFor(() => expect(screen.queryByText("Golf clubs")).not.toBeOnTheScreen());
    expect(screen.getByText("Cash")).toBeOnTheScreen();
  });

  it("opens a long section on its key items", async () => {
    await openBooklet();

    expect(screen.getByText("Lost or stolen bags")).toBeOnTheScreen();
    expect(screen.queryByText("Extra 0")).not.toBeOnTheScreen();
  });

  it("groups the whole section by topic", async () => {
    await openBooklet();

    await pressButton("See and search all 14");

    expect(await screen.findByRole("heading", { name: "Extras" })).toBeOnTheScreen();
  });

  it("leads to a search result in another section", async () => {
    await openBooklet();
    await pressButton("See and search all 14");

    fireEvent.changeText(await screen.findByLabelText("Search this policy"), "volcanic");
    await pressButton("Look under Not covered");

    expect(await screen.findByText("Volcanic ash")).toBeOnTheScreen();
  });
});
