import { createAndroidGoogleSignIn } from './android-google-sign-in.ts';

const SUCCESS = { type: 'success', data: { idToken: 'id-token' } };

function createSignIn(response: object) {
  const credentialManager = {
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn().mockResolvedValue(response),
    signOut: jest.fn().mockResolvedValue(undefined),
  };
  return {
    credentialManager,
    signIn: createAndroidGoogleSignIn('web-client', async () => credentialManager),
  };
}

test('the grant is the ID token', async () => {
  expect(await createSignIn(SUCCESS).signIn.requestGrant('nonce')).toEqual({ idToken: 'id-token' });
});

test('each attempt requests a token for its own nonce', async () => {
  const { credentialManager, signIn } = createSignIn(SUCCESS);
  await signIn.requestGrant('first');
  await signIn.requestGrant('second');
  expect(credentialManager.configure).toHaveBeenLastCalledWith({
    webClientId: 'web-client',
    nonce: 'second',
  });
});

test('the library’s copy of the profile is cleared', async () => {
  const { credentialManager, signIn } = createSignIn(SUCCESS);
  await signIn.requestGrant('nonce');
  expect(credentialManager.signOut).toHaveBeenCalled();
});

test('a failure to clear the credential state still gives the grant', async () => {
  const { credentialManager, signIn } = createSignIn(SUCCESS);
  credentialManager.signOut.mockRejectedValue(new Error('SIGN_OUT_FAILED'));

  expect(await signIn.requestGrant('nonce')).toEqual({ idToken: 'id-token' });
});

test('a canceled prompt gives no grant', async () => {
  const { signIn } = createSignIn({ type: 'cancelled', data: null });
  expect(await signIn.requestGrant('nonce')).toBeNull();
});

test('a device without a Google account gives an error', async () => {
  const { signIn } = createSignIn({ type: 'noSavedCredentialFound', data: null });
  await expect(signIn.requestGrant('nonce')).rejects.toThrow('noSavedCredentialFound');
});
