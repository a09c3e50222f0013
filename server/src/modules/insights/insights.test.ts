import { addDays, subDays } from "date-fns";
import { describe, expect, it, vi } from "vitest";
import { createAccount } from "../../../test/accounts.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { formatUtcDate } from "../../dates.ts";

const server = await startTestServer();
const yesterday = formatUtcDate(subDays(new Date(), 1));

async function createOverlap() {
  const account = await createAccount(server);
  const contentsPolicy = await account.addPolicy("contents");
  const phonePolicy = await account.addPolicy("phone");
  const findOverlap = async () =>
    (await account.getJson("/insights")).insights.find(({ kind }) => kind === "overlap");
  const overlap = await findOverlap();
  return {
    account,
    contentsPolicy,
    phonePolicy,
    overlap,
    findOverlap,
    setState: (state) => account.api.patch(`/insights/${overlap.id}`).send({ state }).expect(200),
    getTracker: async () => (await account.getJson("/insights")).savingsTracker,
  };
}

describe("an overlap", () => {
  it("quotes each of the two policies", async () => {
    const { overlap, contentsPolicy, phonePolicy } = await createOverlap();

    const quotedPolicyIds = overlap.evidence[0].entries.map(({ source }) => source.policyId);

    expect(new Set(quotedPolicyIds)).toEqual(new Set([contentsPolicy.id, phonePolicy.id]));
  });

  it("has a new estimate as soon as the premium is edited", async () => {
    const { account, phonePolicy, overlap, findOverlap } = await createOverlap();

    await account.updatePolicy(phonePolicy, { premiumAmount: 4 });

    expect((await findOverlap()).estSavingYearly).toBeLessThan(overlap.estSavingYearly);
  });

  it("keeps its identity and state when a policy is read again", async () => {
    const { account, phonePolicy, overlap, findOverlap, setState } = await createOverlap();
    await setState("dismissed");
    await account.uploadFiles(["phone"], {}, `/policies/${phonePolicy.id}/documents`);
    await findOverlap();

    await server.runJobs();

    expect(await findOverlap()).toMatchObject({ id: overlap.id, state: "dismissed" });
  });
});

describe("without an edit, an overlap", () => {
  it("says that a policy has ended once its end date has passed", async () => {
    const { account, phonePolicy, findOverlap } = await createOverlap();
    await account.updatePolicy(phonePolicy, { endDate: formatUtcDate(addDays(new Date(), 1)) });
    await server.runJobs();

    vi.setSystemTime(addDays(new Date(), 3));
    await account.signIn();

    expect((await findOverlap()).notes.join()).toContain(`${phonePolicy.name} ended on`);
  });

  it("moves to a renewal on its start date", async () => {
    const account = await createAccount(server);
    const previous = await account.addPolicy("travel");
    const renewal = await account.addPolicy("travel-renewal", { previousVersionId: previous.id });
    await account.updatePolicy(await account.addPolicy("travel"), { endDate: renewal.endDate });
    await server.runJobs();

    vi.setSystemTime(renewal.startDate);
    await account.signIn();

    const { insights } = await account.getJson("/insights");
    expect(insights.find(({ kind }) => kind === "overlap").policyIds).toContain(renewal.id);
  });
});

describe("the savings tracker", () => {
  it("rises by the estimate of an acted insight", async () => {
    const { overlap, setState, getTracker } = await createOverlap();

    await setState("acted");

    expect((await getTracker()).totals).toEqual([
      { currency: "GBP", amount: overlap.estSavingYearly },
    ]);
  });

  it("falls again on undo", async () => {
    const { setState, getTracker } = await createOverlap();
    await setState("acted");

    await setState("open");

    expect((await getTracker()).totals).toEqual([]);
  });

  it("keeps an acted saving when the policy is marked as ended", async () => {
    const { account, phonePolicy, overlap, setState, getTracker } = await createOverlap();
    await setState("acted");

    await account.updatePolicy(phonePolicy, { endDate: yesterday }).expect(200);

    expect((await getTracker()).totals).toEqual([
      { currency: "GBP", amount: overlap.estSavingYearly },
    ]);
  });

  it("loses an acted saving when the policy is deleted", async () => {
    const { account, phonePolicy, setState, getTracker } = await createOverlap();
    await setState("acted");

    await account.api.delete(`/policies/${phonePolicy.id}`);

    expect((await getTracker()).totals).toEqual([]);
  });

  it("is absent on the free plan", async () => {
    const { account, getTracker } = await createOverlap();

    await account.setPlan("free");

    expect(await getTracker()).toBeNull();
  });
});
