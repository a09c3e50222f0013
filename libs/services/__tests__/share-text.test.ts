import { Share } from "react-native";

import { shareText } from "../share-text";

it("gives the subject to the share sheets of both platforms", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareText("Invite", "Join me");

  expect(share).toHaveBeenCalledWith(
    { title: "Invite", message: "Join me" },
    { subject: "Invite" },
  );
});
