import { GOOGLE_REDIRECT_URI } from "@/libs/services/google-sign-in";

/** Android also sends Google's redirect to the router, though only the auth session has a use for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(GOOGLE_REDIRECT_URI) ? null : path;
}
