import type { Role, User } from '@multiservice/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import type { Session, WithSession } from './slice';

export const useSession = (): Session => useSelector((state: WithSession) => state.session);

export const useRole = (): Role | undefined =>
  useSelector((state: WithSession) => state.session.user?.role);

/** The signed-in user, for any screen past Profile setup. It outlasts a screen's exit animation. */
export function useUser(): User {
  const { user } = useSession();
  const [first] = useState(user);
  const shown = user ?? first;
  if (!shown) throw new Error('useUser needs a signed-in user');
  return shown;
}
