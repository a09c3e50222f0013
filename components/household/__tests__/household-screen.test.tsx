import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { http, HttpResponse } from "msw";
import { Share } from "react-native";

import type { Household, Plan } from "@/api/generated";
import { createFakeAlert, createFakeInsight } from "@/dev/insight-data.fake";
import { filePageStore } from "@/libs/services/page-store";
import {
  answerDialog,
  chooseMenuAction,
  getMenuActionTitles,
  setAppState,
  toggleSwitch,
} from "@/test/device";
import { failAllRequests, fakeApi, recordRequests, stubResponse } from "@/test/fake-api/fake-api";
import {
  addSharedPolicy,
  createFakeHousehold,
  FAKE_INVITE,
  OTHER_USER,
  serveHousehold,
} from "@/test/fake-api/household-handlers";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { createFakeCitation, createFakeQuestion } from "@/test/fake-api/question-data";
import { advanceTime, renderApp, SYNC_DURATION_MS } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const SHARING_SWITCH = "Share Annual travel";

async function openHousehold(household: Household | null, plan?: Plan) {
  serveHousehold(household, plan);
  await renderApp({ url: "/household" });
  await screen.findByRole("heading", { name: household ? "Members" : "Share with your household" });
}

async function leaveHousehold() {
  await pressButton("Leave household");
  await answerDialog("Leave household");
}

describe("an invite", () => {
  it("needs Premium", async () => {
    await openHousehold(null, "free");

    await pressButton("Invite with Premium");

    expect(screen).toHavePathnameWithParams("/paywall?limit=household");
  });

  it("is shown once it is created", async () => {
    await openHousehold(null);

    await pressButton("Create an invite");

    expect(await screen.findByText("K7QM 4XRD")).toBeOnTheScreen();
  });

  it("is copied as its code", async () => {
    await openHousehold(createFakeHousehold("owner", { invite: FAKE_INVITE }));

    await pressButton("Copy");

    expect(setStringAsync).toHaveBeenCalledWith(FAKE_INVITE.code);
  });

  it("is shared with its link", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openHousehold(createFakeHousehold("owner", { invite: FAKE_INVITE }));

    await pressButton("Share invite");

    expect(share.mock.lastCall[0].message).toContain(FAKE_INVITE.url);
  });

  it.each(["owner", "member"])(
    "is not offered to the %s of a read-only household",
    async (role) => {
      await openHousehold(createFakeHousehold(role, { isReadOnly: true }), "free");

      expect(screen.getByText(/household is read-only/)).toBeOnTheScreen();
      expect(screen.queryByText("Invite someone")).not.toBeOnTheScreen();
    },
  );
});

describe("a member", () => {
  it("is removed by the owner", async () => {
    await openHousehold(createFakeHousehold("owner"));

    chooseMenuAction("Remove from household");
    await answerDialog("Remove");

    await waitFor(() => expect(screen.queryByText(OTHER_USER.email)).not.toBeOnTheScreen());
  });

  it("can't remove anyone", async () => {
    await openHousehold(createFakeHousehold("member"));

    expect(getMenuActionTitles()).not.toContain("Remove from household");
  });

  it("can leave", async () => {
    await openHousehold(createFakeHousehold("member"));

    await leaveHousehold();

    expect(await screen.findByRole("button", { name: "Join with a code" })).toBeOnTheScreen();
  });
});

describe("a sharing switch", () => {
  beforeEach(async () => {
    fakePolicies.addPolicy();
    await openHousehold(createFakeHousehold("member"));
  });

  it("shares a private policy", async () => {
    toggleSwitch(SHARING_SWITCH);
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByRole("switch", { name: SHARING_SWITCH })).toBeChecked();
  });

  it("turns back when the change fails", async () => {
    failAllRequests();

    toggleSwitch(SHARING_SWITCH);
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByRole("switch", { name: SHARING_SWITCH })).not.toBeChecked();
  });
});

describe("a shared policy's details, answers, insights, alerts and pages", () => {
  async function openWithCachedPolicy() {
    const { id: policyId } = addSharedPolicy();
    const question = createFakeQuestion({ citations: [createFakeCitation({ policyId })] });
    const insight = createFakeInsight({ policyIds: [policyId] });
    stubResponse("get", "/questions", { questions: [question], nextCursor: null });
    stubResponse("get", "/insights", { insights: [insight], savingsTracker: null });
    stubResponse("get", "/alerts", { alerts: [createFakeAlert({ policyId })] });
    await filePageStore.writeImage(policyId, "page.jpg", new Uint8Array([1]));
    await openHousehold(createFakeHousehold("member"));
    await advanceTime(SYNC_DURATION_MS);
    return policyId;
  }

  async function countStoredEntries(policyId: string) {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const page = await filePageStore.readImage(policyId, "page.jpg");
    return entries.filter((entry) => entry.join().includes(policyId)).length + (page ? 1 : 0);
  }

  it("are stored while the policy is shared", async () => {
    const policyId = await openWithCachedPolicy();

    expect(await countStoredEntries(policyId)).toBeGreaterThanOrEqual(5);
  });

  it("are erased on leaving, even if every refetch fails", async () => {
    const policyId = await openWithCachedPolicy();
    fakeApi.use(http.get("*", () => HttpResponse.error()));

    await leaveHousehold();
    await advanceTime(SYNC_DURATION_MS);

    expect(await countStoredEntries(policyId)).toBe(0);
  });

  it("are erased when a removed member returns to the app", async () => {
    const policyId = await openWithCachedPolicy();
    setAppState("background");
    serveHousehold(null);
    fakePolicies.deletePolicy(policyId);
    fakeApi.use(http.get(/questions|insights|alerts/, () => HttpResponse.error()));

    setAppState("active");
    await advanceTime(SYNC_DURATION_MS);

    expect(await countStoredEntries(policyId)).toBe(0);
  });
});

describe("Join", () => {
  async function submitCode(code: string) {
    serveHousehold(null, "free");
    await renderApp({ url: "/join" });
    fireEvent.changeText(screen.getByLabelText("Invite code"), code);
    await pressButton("Join");
  }

  it("acceptance check 9: shows the new member the owner's policy, without Delete", async () => {
    await submitCode(" k7qm 4xrd");

    await pressButton("Annual travel");

    expect(await screen.findByText(/Only they can change it/)).toBeOnTheScreen();
    expect(getMenuActionTitles()).not.toContain("Delete");
  });

  it.each([
    ["K7QM", "An invite code has 8 letters and numbers."],
    ["AAAA BBBB", /wrong, used or expired/],
  ])("explains the refusal of %j", async (code, expectedMessage) => {
    await submitCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("fills in a link's code without submitting it", async () => {
    const requests = recordRequests("post", "/household/join");

    await renderApp({ url: "/join?code=k7qm4xrd" });
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("K7QM 4XRD");
    expect(requests).toEqual([]);
  });

  it("tells a member to leave their household first", async () => {
    serveHousehold(createFakeHousehold("member"));

    await renderApp({ url: "/join?code=K7QM4XRD" });

    expect(await screen.findByText(/already in a household/)).toBeOnTheScreen();
  });
});
