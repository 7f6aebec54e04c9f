import { CODE_RESEND_MS, routes, SECOND_MS } from '@multiservice/domain';
import { api, refusalOf, write } from '../../shared/api';
import { signIn } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';

const { useRequestCodeMutation, useVerifyCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: write(build, routes.requestCode),
    verifyCode: write(build, routes.verifyCode),
  }),
});

export interface SentCode {
  phone: string;
  /** When another may be asked for, on the phone's clock. */
  resendAt: number;
}

interface SignInSteps {
  sendCode: (phone: string) => Promise<SentCode>;
  enter: (phone: string, code: string) => Promise<void>;
}

export function useSignIn(): SignInSteps {
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  return {
    async sendCode(phone) {
      const { error } = await requestCode({ phone });
      if (!error) return { phone, resendAt: Date.now() + CODE_RESEND_MS };
      const refusal = refusalOf(error);
      if (refusal?.code !== 'code_too_soon') throw error;
      // The code that was sent a moment ago is still good.
      return { phone, resendAt: Date.now() + Number(refusal.details?.seconds ?? 0) * SECOND_MS };
    },
    async enter(phone, code) {
      const { accessToken, user } = await verifyCode({ phone, code }).unwrap();
      await dispatch(signIn(accessToken, user));
    },
  };
}
