import { useSelector } from 'react-redux';

import { Sheet } from '../../../components/Sheet';
import { SkeletonRows } from '../../../components/Skeleton';
import { selectStudio } from '../../../store/directory/selectors';
import { PaymentLinkForm } from './PaymentLinkForm';

export function PaymentLinkSheet({ isOpen, ...props }) {
  const studio = useSelector(selectStudio);
  return (
    <Sheet isOpen={isOpen} title="Payment link" onClose={props.onClose}>
      {studio ? (
        <PaymentLinkForm studio={studio} {...props} />
      ) : (
        <SkeletonRows label="Loading your studio" rowCount={3} avatarSize={0} />
      )}
    </Sheet>
  );
}
