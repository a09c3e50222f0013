import { toast } from "sonner-native";

export async function openFakeSettings(): Promise<void> {
  toast.info("On a phone, this opens Coverlight's page in the system's settings.");
}
