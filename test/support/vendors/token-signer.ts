import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

/** Creates an RS256 key pair. Its tokens expire in an hour unless the claims have `exp`. */
export async function createTokenSigner() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    publicKeySet: { keys: [await exportJWK(publicKey)] },
    signToken: (claims: JWTPayload) =>
      new SignJWT({ exp: Date.now() / 1000 + 3600, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}

export type TokenSigner = Awaited<ReturnType<typeof createTokenSigner>>;
