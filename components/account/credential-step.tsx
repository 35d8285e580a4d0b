import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { AppText, Button, FormTextField, Notice, ScrollScreen } from "@/components/ui";
import {
  MIN_PASSWORD_LENGTH,
  type PasswordCredential,
  passwordCredentialSchema,
  verifiedCredentialSchema,
} from "@/domain/api/accounts";
import { useIsOnline } from "@/hooks/use-app-status";
import { useAsyncAction } from "@/hooks/use-async-action";
import { GUEST_DATA_WARNING } from "@/hooks/use-sign-in";
import { hasErrorCode, OFFLINE_MESSAGE } from "@/services/api/api-error";
import { type AccountKind, SIGN_IN_MODES, type SignInMode } from "./sign-in-modes";

const newCredentialSchema = verifiedCredentialSchema.omit({ code: true });

interface CredentialStepProps {
  mode: SignInMode;
  accountKind: AccountKind;
  defaultValues: PasswordCredential;
  onSubmit: (credential: PasswordCredential) => Promise<void>;
  onChangeMode: (mode: SignInMode, typedEmail: string) => void;
  /** Absent when the build has no Google client ids. */
  onContinueWithGoogle?: () => Promise<void>;
}

export function CredentialStep({
  mode,
  accountKind,
  defaultValues,
  onSubmit,
  onChangeMode,
  onContinueWithGoogle,
}: CredentialStepProps): ReactElement {
  const { title, introduction, passwordLabel } = SIGN_IN_MODES[mode];
  const isSignIn = mode === "signIn";
  const isOnline = useIsOnline();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, getValues, setError, setFocus } = useForm({
    defaultValues,
    resolver: zodResolver(isSignIn ? passwordCredentialSchema : newCredentialSchema),
  });

  function showPasswordError(error: unknown): void {
    if (!hasErrorCode(error, "wrong_password")) {
      throw error;
    }
    setError("password", { message: error.message }, { shouldFocus: true });
  }

  const submitForm = (): Promise<void> => handleSubmit((credential) => onSubmit(credential).catch(showPasswordError))();
  const keyboardSubmit = useAsyncAction(submitForm);
  const changeMode = (nextMode: SignInMode): void => onChangeMode(nextMode, getValues("email"));

  return (
    <ScrollScreen
      title={title}
      footer={
        <Button label={isSignIn ? "Sign in" : "Send code"} disabled={keyboardSubmit.isPending} onPress={submitForm} />
      }
    >
      <AppText color="muted">{introduction}</AppText>
      {!isOnline && <Notice icon="offline" title={OFFLINE_MESSAGE} message="Connect to the internet to continue." />}
      {accountKind === "guest" && mode !== "save" && (
        <Notice tone="warning" title="Guest records stay separate" message={GUEST_DATA_WARNING} />
      )}
      {onContinueWithGoogle && mode !== "reset" && (
        <View className="gap-4">
          <Button label="Continue with Google" variant="secondary" onPress={onContinueWithGoogle} />
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-border" />
            <AppText variant="footnote" color="muted">
              or use email
            </AppText>
            <View className="h-px flex-1 bg-border" />
          </View>
        </View>
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <View>
        <FormTextField
          control={control}
          name="password"
          label={passwordLabel}
          hint={isSignIn ? undefined : `At least ${MIN_PASSWORD_LENGTH} characters.`}
          secureTextEntry={!isPasswordVisible}
          autoComplete={isSignIn ? "current-password" : "new-password"}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={keyboardSubmit.runAction}
        />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Button
            label={isPasswordVisible ? "Hide password" : "Show password"}
            variant="plain"
            size="small"
            className="px-1"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
          {isSignIn && (
            <Button
              label="Forgot password"
              variant="plain"
              size="small"
              className="px-1"
              onPress={() => changeMode("reset")}
            />
          )}
        </View>
      </View>
      {!isSignIn && (
        <Button
          label={mode === "save" ? "I already have an account" : "Back to sign in"}
          variant="plain"
          onPress={() => changeMode("signIn")}
        />
      )}
      {isSignIn && accountKind !== "saved" && (
        <Button label="Create an account" variant="plain" onPress={() => changeMode("save")} />
      )}
    </ScrollScreen>
  );
}
