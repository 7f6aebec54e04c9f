import type { ReviewItem } from '@multiservice/domain';

export interface DetailsProps {
  item: ReviewItem;
}

export interface ConfirmationProps extends DetailsProps {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}
