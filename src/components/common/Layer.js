import { View } from 'react-native';
import { useIsOnTop } from '../../store/useOverlayStore';

/** Holds the screens, or an overlay's content, and keeps screen readers and the Tab key out while it is covered. */
export const Layer = ({ overlayId, ...props }) => {
  const isCovered = !useIsOnTop(overlayId);
  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      // A view that exists natively only while hidden would move its children at each change.
      collapsable={false}
      {...props}
    />
  );
};
