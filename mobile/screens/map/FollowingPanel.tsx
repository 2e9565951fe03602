import { computeBbox } from '@saltbush/core/geo/bbox';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ArrivalBar, FollowingBar } from '../../components/following/FollowingBar';
import { FollowingDialog } from '../../components/following/FollowingDialog';
import { getRouteFollower } from '../../lib/following/route-follower';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useRuntime } from '../../lib/runtime/context';

export function FollowingPanel(): ReactElement | null {
  const runtime = useRuntime();
  const { store, stopFollowing, reverseDirection } = getRouteFollower(runtime);
  const { route, progress } = useStore(store);
  const showOnMap = useShowOnMap();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!route) return null;

  function runAction(action: () => Promise<void>): void {
    setIsDialogOpen(false);
    void action().catch(runtime.feedback.showError);
  }
  const showWholeRoute = (): void => {
    const bbox = computeBbox(route.course.positions);
    setIsDialogOpen(false);
    if (bbox) showOnMap({ bbox });
  };

  return (
    <View role="region" aria-label="Active route">
      {progress?.hasArrived ? (
        <ArrivalBar
          destinationName={progress.nextStop?.name ?? ''}
          onFinish={() => runAction(stopFollowing)}
        />
      ) : (
        <FollowingBar course={route.course} progress={progress} onPress={() => setIsDialogOpen(true)} />
      )}
      {isDialogOpen && (
        <FollowingDialog
          route={route}
          progress={progress}
          onShowRoute={showWholeRoute}
          onReverse={() => runAction(reverseDirection)}
          onStop={() => runAction(stopFollowing)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
