export const SIGN_IN_MODES = {
  save: {
    title: "Save account",
    introduction: "Keep your graves, people and trips if this phone is lost, and open them on any other.",
    passwordLabel: "Password",
  },
  signIn: {
    title: "Sign in",
    introduction: "Open the graves, people and trips in your saved account.",
    passwordLabel: "Password",
  },
  reset: {
    title: "Reset password",
    introduction:
      "Choose a new password and confirm it with a code sent by email. Your other phones will be signed out.",
    passwordLabel: "New password",
  },
};

export type SignInMode = keyof typeof SIGN_IN_MODES;

/** The account that was open when the sign-in screen appeared. */
export type AccountKind = "none" | "guest" | "saved";
