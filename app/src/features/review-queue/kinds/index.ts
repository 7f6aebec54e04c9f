import type { ReviewKind } from '@multiservice/domain';
import type { ComponentType } from 'react';
import type { Tone } from '../../../shared/ui';
import { ApplicationDetails } from './Application';
import { DeletionConfirmation, DeletionDetails } from './Deletion';
import type { ConfirmationProps, DetailsProps } from './props';
import { ReportConfirmation, ReportDetails } from './Report';
import { TopUpConfirmation, TopUpDetails } from './TopUp';
import { WithdrawalConfirmation, WithdrawalDetails } from './Withdrawal';

interface Kind {
  tone: Tone;
  Details: ComponentType<DetailsProps>;
  /** For an approval that cannot be taken back. */
  Confirmation?: ComponentType<ConfirmationProps>;
}

export const KINDS: Record<ReviewKind, Kind> = {
  provider: { tone: 'info', Details: ApplicationDetails },
  topup: { tone: 'success', Details: TopUpDetails, Confirmation: TopUpConfirmation },
  deletion: { tone: 'danger', Details: DeletionDetails, Confirmation: DeletionConfirmation },
  payout: { tone: 'neutral', Details: WithdrawalDetails, Confirmation: WithdrawalConfirmation },
  report: { tone: 'warning', Details: ReportDetails, Confirmation: ReportConfirmation },
};
