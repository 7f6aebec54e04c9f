import { REVIEW_KINDS, type ReviewItem, type ReviewKind } from '@multiservice/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useCommon } from '../../shared/i18n';
import { ChoiceGroup, List, Page, ReasonDialog, showToast, useShowError } from '../../shared/ui';
import { useApproveItemMutation, useRejectItemMutation, useReviewQueueInfiniteQuery } from './api';
import { KINDS } from './kinds';
import { ReviewCard } from './ReviewCard';
import { useStrings } from './strings';

const POLL_MS = 10_000;

export function ReviewQueue(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const showError = useShowError();
  const [kind, setKind] = useState<ReviewKind>();
  const query = useReviewQueueInfiniteQuery(
    { kind },
    { pollingInterval: useIsFocused() ? POLL_MS : 0 },
  );
  const [approveItem, approval] = useApproveItemMutation();
  const [rejectItem] = useRejectItemMutation();
  // Kept here, so that a dialog can still explain itself once another admin has taken its item.
  const [approving, setApproving] = useState<ReviewItem>();
  const [rejecting, setRejecting] = useState<ReviewItem>();
  const Confirmation = approving && KINDS[approving.kind].Confirmation;

  const approve = async ({ id }: ReviewItem): Promise<void> => {
    await approveItem({ itemId: id }).unwrap();
    showToast(t('approved'));
  };
  const reject = async ({ id }: ReviewItem, reason: string): Promise<void> => {
    await rejectItem({ itemId: id, reason }).unwrap();
    showToast(t('rejected'), 'neutral');
  };
  const filters = (
    <ChoiceGroup
      strip
      label={t('kind')}
      options={[
        { value: undefined, label: common('all') },
        ...REVIEW_KINDS.map((value) => ({ value, label: t(value) })),
      ]}
      value={kind}
      onChange={setKind}
    />
  );
  return (
    <Page title={t('queue')} header={filters} scroll={false}>
      <List
        query={query}
        extraData={approval.isLoading}
        getItemType={(item) => item.kind}
        empty={{ icon: 'check-circle', title: t('queueEmpty'), hint: t('queueEmptyHint') }}
        renderItem={(item) => (
          <ReviewCard
            key={item.id}
            item={item}
            busy={approval.isLoading && approval.originalArgs?.itemId === item.id}
            onApprove={() =>
              KINDS[item.kind].Confirmation ? setApproving(item) : approve(item).catch(showError)
            }
            onReject={() => setRejecting(item)}
          />
        )}
      />
      {Confirmation && (
        <Confirmation
          item={approving}
          onConfirm={() => approve(approving)}
          onClose={() => setApproving(undefined)}
        />
      )}
      {rejecting && (
        <ReasonDialog
          danger
          title={t('rejectTitle', { name: rejecting.user.name })}
          message={t(`${rejecting.kind}Rejection`)}
          confirmLabel={t('reject')}
          onConfirm={(reason) => reject(rejecting, reason)}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </Page>
  );
}
