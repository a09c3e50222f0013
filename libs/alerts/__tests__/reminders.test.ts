import { createFakePolicy } from "@/dev/policy-data.fake";
import { createFakeReminder } from "@/test/fake-api/alert-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";

import {
  chooseLeadDays,
  describeReminder,
  explainInactiveReminder,
  listRemindablePolicies,
} from "../reminders";

const NOW = new Date("2027-03-10T12:00:00Z");

describe("listRemindablePolicies", () => {
  it("keeps last year's version while its renewal is being read", () => {
    const { id, endDate } = fakePolicies.addPolicy();
    fakePolicies.addPolicy({ previousVersionId: id, status: "processing", endDate: null });

    expect(listRemindablePolicies(fakePolicies.listPolicies())).toMatchObject([{ id, endDate }]);
  });

  it("tells two policies of one name apart by their insurers", () => {
    const policies = ["Northlark", "Meridian"].map((insurer) =>
      fakePolicies.addPolicy({ name: "Travel", insurer }),
    );

    expect(listRemindablePolicies(policies)).toMatchObject([
      { name: "Travel (Northlark)" },
      { name: "Travel (Meridian)" },
    ]);
  });

  it("leaves out a policy that has no ready version", () => {
    fakePolicies.addPolicy({ status: "failed" });

    expect(listRemindablePolicies(fakePolicies.listPolicies())).toEqual([]);
  });
});

it.each([
  ["2027-03-25", 14],
  ["2027-03-24", 7],
])("on 10 March, a new reminder for %s leads by %i days", (endDate, expectedLeadDays) => {
  expect(chooseLeadDays(endDate, NOW)).toBe(expectedLeadDays);
});

describe("describeReminder", () => {
  it("gives the local time of a reminder that falls after the clocks change", () => {
    const reminder = createFakeReminder({ fireAt: "2027-05-20T08:00:00.000Z" });

    expect(describeReminder(createFakePolicy(), reminder, NOW)).toBe("Reminds you 20 May at 9:00");
  });

  it.each([
    [{ endDate: "2027-08-14" }, "Renews 14 Aug"],
    [{ endDate: "2027-08-14", premiumPeriod: "once" }, "Ends 14 Aug"],
    [{ endDate: "2040-08-14" }, "Renews 14 Aug 2040"],
    [{ endDate: "2027-03-09" }, "Ended 9 Mar 2027"],
    [{ endDate: null }, "No renewal date yet"],
  ])("without a reminder, describes %j as %p", (overrides, expectedCaption) => {
    expect(describeReminder(createFakePolicy(overrides), undefined, NOW)).toBe(expectedCaption);
  });
});

describe("explainInactiveReminder", () => {
  it.each([
    [
      { endDate: "2027-03-30", leadDays: 30 },
      "28 February at 9:00 has passed, so no reminder is due. Choose fewer days to get one.",
    ],
    [
      { endDate: "2027-03-17", leadDays: 7 },
      "10 March at 9:00 has passed, so no reminder is due. It carries over when the renewal is added.",
    ],
    [
      { endDate: "2027-03-09" },
      "This policy has ended, so no reminder is due. It carries over when the renewal is added.",
    ],
    [{ endDate: null }, "We can't remind you until this policy has a renewal date."],
  ])("explains why %j won't fire", (overrides, expectedExplanation) => {
    expect(explainInactiveReminder(createFakeReminder(overrides), NOW)).toBe(expectedExplanation);
  });

  it.each([{ endDate: "2027-08-14" }, { endDate: "2027-03-09", enabled: false }])(
    "has nothing to explain about %j",
    (overrides) => {
      expect(explainInactiveReminder(createFakeReminder(overrides), NOW)).toBeNull();
    },
  );
});
