import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/device/slice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
