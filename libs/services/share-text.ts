import { Share } from "react-native";

/** Opens the system's share sheet. A link belongs in `message`, because Android ignores `url`. */
export async function shareText(subject: string, message: string): Promise<void> {
  // A mail's subject comes from `title` on Android, and from `subject` on iOS.
  await Share.share({ title: subject, message }, { subject });
}
