import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { push } from '../../navigation';
import { dismissCutOffRun, useWasRunCutOff } from '../../state/cut-off-run';
import { dismissCutOffChanges, useHasCutOffChange } from '../../state/history';
import { Banner } from '../../ui';

function showActivity(): void {
  dismissCutOffRun();
  dismissCutOffChanges();
  push('Activity');
}

/** Says that the app was killed during a run. Where that run was kept, it leads there. */
export function CutOffBanner() {
  const wasCutOff = useWasRunCutOff();
  const isKept = useHasCutOffChange();
  if (!wasCutOff && !isKept) return null;
  const action = isKept
    ? { label: 'Show', onPress: showActivity }
    : { label: 'Dismiss', onPress: dismissCutOffRun };

  return (
    <Banner tone="warning" icon={CircleAlert} action={action}>
      The app was closed during a run, which may be only partly done.{' '}
      {isKept ? 'Go on from Activity.' : 'Start it again to see what is left.'}
    </Banner>
  );
}
