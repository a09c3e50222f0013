import { describeAccountDeletion } from "@/libs/account-deletion";
import { createFakeAccount } from "@/test/fake-api/account-handlers";

it.each([
  ["free", false],
  ["trial", true],
  ["premium", true],
])("on the %s plan, warns that the subscription continues: %s", (plan, isExpected) => {
  const message = describeAccountDeletion(createFakeAccount({ plan }));

  expect(message.includes("doesn't cancel a subscription")).toBe(isExpected);
});

it.each([
  ["owner", true],
  ["member", false],
])("for a household's %s, warns that the household ends: %s", (role, isExpected) => {
  const message = describeAccountDeletion(createFakeAccount({ household: { role } }));

  expect(message.includes("household ends")).toBe(isExpected);
});
