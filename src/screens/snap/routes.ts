import { SnapScreen } from './SnapScreen';
import { BuySnapsScreen } from './BuySnapsScreen';
import { SnapHistoryScreen } from './SnapHistoryScreen';

export type SnapRoutes = { Snap: undefined; BuySnaps: undefined; SnapHistory: undefined };

export const snapScreens = {
  Snap: SnapScreen,
  BuySnaps: BuySnapsScreen,
  SnapHistory: SnapHistoryScreen,
};
