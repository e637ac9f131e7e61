import { useRuntime } from '../../contexts/RuntimeContext';
import { requestCode, verifyCode } from '../../services/api/auth';

interface SignInSteps {
  /** Mails a code, and returns the timestamp from which another can be requested. */
  sendCode: (email: string) => Promise<number>;
  submitCode: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignInSteps {
  const runtime = useRuntime();
  return {
    async sendCode(email) {
      const { resendAfterSeconds } = await requestCode(runtime.publicHttp, email);
      return Date.now() + resendAfterSeconds * 1000;
    },
    async submitCode(email, code) {
      await runtime.signIn(await verifyCode(runtime.publicHttp, { email, code }));
    },
  };
}
