import { unavailableBilling } from "../billing";

describe("the release's billing service", () => {
  it("has no plans", async () => {
    expect(await unavailableBilling.getPlans()).toEqual([]);
  });

  it("has no entitlement", async () => {
    expect(await unavailableBilling.getEntitlement()).toBeNull();
  });

  it.each([
    ["purchase", () => unavailableBilling.purchase("yearly")],
    ["restore", () => unavailableBilling.restore()],
  ])("refuses to %s", async (_methodName, callMethod) => {
    await expect(callMethod()).rejects.toThrow("Purchases aren't available yet.");
  });
});
