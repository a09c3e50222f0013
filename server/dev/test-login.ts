import { generateSignInCode } from "../src/modules/auth/tokens.ts";

export const TEST_LOGIN = {
  ownerEmail: "demo@coverlight.example",
  memberEmail: "partner@coverlight.example",
  code: "12345678",
};

export function generateDevSignInCode(email: string): string {
  const isTestLogin = email === TEST_LOGIN.ownerEmail || email === TEST_LOGIN.memberEmail;
  return isTestLogin ? TEST_LOGIN.code : generateSignInCode();
}
