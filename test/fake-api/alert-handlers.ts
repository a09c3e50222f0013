import { parseISO, setHours, subDays } from "date-fns";
import { http, HttpResponse } from "msw";

import type { Alert, Reminder } from "@/api/generated";
import { getRelativeDate } from "@/dev/policy-data.fake";

import { fakeApi } from "./fake-api";
import { fakePolicies } from "./policy-handlers";
import { createErrorResponse } from "./responses";

/** An enabled reminder. Its time follows from its end date and lead time. */
export function createFakeReminder(overrides: Partial<Reminder> = {}): Reminder {
  const { endDate = getRelativeDate(100), leadDays = 14 } = overrides;
  return {
    id: crypto.randomUUID(),
    policyId: crypto.randomUUID(),
    policyName: "Annual travel",
    endDate,
    leadDays,
    enabled: true,
    timeZone: "Europe/London",
    fireAt: endDate && setHours(subDays(parseISO(endDate), leadDays), 9).toISOString(),
    ...overrides,
  };
}

/** Serves `alerts`, and marks them as read in that array. */
export function serveAlerts(alerts: Alert[]) {
  fakeApi.use(
    http.get("*/alerts", () => HttpResponse.json({ alerts })),
    http.post("*/alerts/read", async ({ request }) => {
      const { alertIds } = await request.json();
      for (const alert of alerts) alert.isRead ||= alertIds.includes(alert.id);
      return new HttpResponse(null, { status: 204 });
    }),
  );
}

/** Serves reminders that follow their policies in `fakePolicies`. At most `limit` can be enabled. */
export function serveReminders(initialSettings: Partial<Reminder>[], { limit = Infinity } = {}) {
  const settingsByPolicyId = new Map(initialSettings.map((item) => [item.policyId, item]));

  const listReminders = () =>
    [...settingsByPolicyId].flatMap(([id, settings]) => {
      const policy = fakePolicies.findPolicy(id);
      if (!policy) return [];
      return createFakeReminder({
        id,
        policyName: policy.name,
        endDate: policy.endDate,
        ...settings,
      });
    });

  fakeApi.use(
    http.get("*/reminders", () => HttpResponse.json({ reminders: listReminders() })),
    http.post("*/reminders", async ({ request }) => {
      const settings = await request.json();
      const otherEnabledReminders = listReminders().filter(
        ({ policyId, enabled }) => enabled && policyId !== settings.policyId,
      );
      if (settings.enabled && otherEnabledReminders.length >= limit) {
        return createErrorResponse(403, "limit_reached", { limit: "reminders" });
      }
      settingsByPolicyId.set(settings.policyId, settings);
      return HttpResponse.json(listReminders().find(({ id }) => id === settings.policyId));
    }),
  );
}
