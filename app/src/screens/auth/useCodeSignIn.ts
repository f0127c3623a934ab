import { AppError, LIMITS, type CallableResponse, type User } from '@drehpunkt/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../services/appServices';

/** The mutation takes a code, and resolves with `null` for an address that has no account yet. */
export function useCodeSignIn(email: string): UseMutationResult<User | null, Error, string> {
  const { backend } = useServices();
  // Verification consumes the code, so a retry after a failed `signIn` reuses the token.
  const verificationsByCode = useRef<Record<string, CallableResponse<'verifySignInCode'>>>({});

  async function signInWithCode(code: string): Promise<User | null> {
    if (code.length < LIMITS.signInCodeLength) throw new AppError('code-incomplete', `code has ${code.length} digits`);
    verificationsByCode.current[code] ??= await backend.callFunction('verifySignInCode', { email, code });
    const { customToken, user } = verificationsByCode.current[code];
    await backend.signIn(customToken);
    return user;
  }

  return useMutation({ mutationFn: signInWithCode });
}
