import { Router } from "express";
import { createLocalJWKSet, exportJWK, generateKeyPair, type JWTPayload, type JWTVerifyGetKey, SignJWT } from "jose";
import type { ServerDependencies } from "@/server/context";

export const DEV_GOOGLE_CLIENT_ID = "candlewalk-dev";

export interface GoogleIssuer {
  keys: JWTVerifyGetKey;
  /** `claims` override the valid defaults. */
  signIdToken(claims: JWTPayload): Promise<string>;
  /** Serves /dev/google-id-token?email=… to the browser's stand-in for Google's account chooser. */
  router: Router;
}

/** Signs ID tokens with a key made at start-up, so the server's real verifier can check them. */
export async function createGoogleIssuer(clock: ServerDependencies["clock"]): Promise<GoogleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair("RS256");

  function signIdToken(claims: JWTPayload): Promise<string> {
    const exp = Math.floor(clock.getNow().getTime() / 1000) + 3600;
    return new SignJWT({
      iss: "https://accounts.google.com",
      aud: DEV_GOOGLE_CLIENT_ID,
      exp,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256" })
      .sign(privateKey);
  }

  return {
    keys: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    signIdToken,
    router: Router().get("/dev/google-id-token", async (request, response) => {
      const email = String(request.query.email);
      response.json({ idToken: await signIdToken({ sub: `subject-${email}`, email }) });
    }),
  };
}
