import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import type { PasswordCredential } from "@/domain/api/accounts";
import { UserFacingError } from "@/domain/user-facing-error";
import { useAppServices } from "@/hooks/use-app-services";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useSignIn } from "@/hooks/use-sign-in";
import type { OpenAccount } from "@/services/accounts/account-manager";
import { isGuestUser } from "@/services/accounts/session";
import { hasErrorCode } from "@/services/api/api-error";
import { navigateBack } from "@/utils/navigation";
import { CodeStep } from "./code-step";
import { CredentialStep } from "./credential-step";
import { type AccountKind, SIGN_IN_MODES, type SignInMode } from "./sign-in-modes";

interface Step {
  mode: SignInMode;
  credential: PasswordCredential;
  isCodeSent?: boolean;
}

function getAccountKind(account: OpenAccount | undefined): AccountKind {
  if (!account) {
    return "none";
  }
  return isGuestUser(account.session.state.getState().user) ? "guest" : "saved";
}

/** Saves a guest's account, signs in, or resets a password. */
export function SignInScreen(): ReactElement {
  const { accounts, devices } = useAppServices();
  const { sendCode, saveAccount } = useSignIn();
  const [initialAccount] = useState(accounts.getOpenAccount);
  const [accountKind] = useState(() => getAccountKind(initialAccount));
  const [{ mode, credential, isCodeSent = false }, setStep] = useState<Step>(() => ({
    mode: accountKind === "guest" ? "save" : "signIn",
    credential: { email: initialAccount?.session.state.getState().user?.email ?? "", password: "" },
  }));
  const disableDiscardGuard = useDiscardGuard(isCodeSent);
  const purpose = mode === "save" ? "link" : "reset";

  function changeMode(nextMode: SignInMode, email: string): void {
    setStep({ mode: nextMode, credential: { email, password: "" } });
  }

  function leaveScreen(): void {
    disableDiscardGuard();
    // After a switch of account, the screens below this one would show records that are no longer open.
    if (initialAccount && initialAccount !== accounts.getOpenAccount()) {
      router.dismissTo("/");
    } else {
      navigateBack();
    }
  }

  async function submitCredential(typedCredential: PasswordCredential): Promise<void> {
    if (mode === "signIn") {
      await accounts.signIn(typedCredential);
      leaveScreen();
    } else {
      await sendCode({ email: typedCredential.email, purpose });
      setStep({ mode, credential: typedCredential, isCodeSent: true });
    }
  }

  /** These two refusals come after the code was used, so the code step has nothing more to offer. */
  function returnToCredential(error: unknown): never {
    if (hasErrorCode(error, "wrong_password")) {
      changeMode("signIn", credential.email);
      throw new UserFacingError("That account has a different password. Enter it, or choose “Forgot password”.");
    }
    if (hasErrorCode(error, "no_account")) {
      setStep({ mode, credential });
    }
    throw error;
  }

  async function submitCode(code: string): Promise<void> {
    const submit = mode === "save" ? saveAccount : accounts.resetPassword;
    await submit({ ...credential, code }).catch(returnToCredential);
    leaveScreen();
  }

  async function continueWithGoogle(): Promise<void> {
    const googleIdToken = await devices.googleSignIn?.requestIdToken();
    if (googleIdToken) {
      const submit = accountKind === "guest" ? saveAccount : accounts.signIn;
      await submit({ googleIdToken });
      leaveScreen();
    }
  }

  return isCodeSent ? (
    <CodeStep
      email={credential.email}
      submitLabel={SIGN_IN_MODES[mode].title}
      onSubmit={submitCode}
      onResend={() => sendCode({ email: credential.email, purpose })}
      onBack={() => setStep({ mode, credential })}
    />
  ) : (
    <CredentialStep
      key={mode}
      mode={mode}
      accountKind={accountKind}
      defaultValues={credential}
      onSubmit={submitCredential}
      onChangeMode={changeMode}
      onContinueWithGoogle={devices.googleSignIn ? continueWithGoogle : undefined}
    />
  );
}
