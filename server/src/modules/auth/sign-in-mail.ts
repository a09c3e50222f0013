import { buildAppLink, renderBrandedPage } from "../../mail/branded-page.ts";
import type { MailContent } from "../../mail/mailer.ts";

export function composeSignInMail(
  code: string,
  link: string,
  lifetimeMinutes: number,
): MailContent {
  const footnote = `The code and link work once, for ${lifetimeMinutes} minutes. If you didn't ask for them, you can ignore this email.`;
  return {
    subject: "Sign in to Coverlight",
    text: [
      `Your Coverlight sign-in code is ${code}`,
      `Or open this link on your phone:\n${link}`,
      footnote,
    ].join("\n\n"),
    html: renderBrandedPage({
      title: "Your sign-in code",
      message: "Enter this code in the app, or tap the button on your phone.",
      code,
      action: { label: "Sign in to Coverlight", url: link },
      footnote,
    }),
  };
}

export function renderSignInLinkPage(token: string): string {
  return renderBrandedPage({
    title: "Finish signing in",
    message: "Tap the button on the phone where Coverlight is installed.",
    action: { label: "Open Coverlight", url: buildAppLink("sign-in", { token }) },
    footnote: "On another device? Enter the code from the email in the app instead.",
  });
}
