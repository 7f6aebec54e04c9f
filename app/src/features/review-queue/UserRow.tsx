import { formatPhone, type User } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Avatar, Row } from '../../shared/ui';

export function UserRow({ user }: { user: User }): ReactElement {
  const common = useCommon();
  return (
    <Row
      left={<Avatar name={user.name} size={40} />}
      title={user.name}
      detail={`${common(user.role)} · ${formatPhone(user.phone)}`}
      style={tw`py-0`}
    />
  );
}
