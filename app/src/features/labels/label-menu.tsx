import { ENVIRONMENTS, type Environment, type Namespace } from '@cloud-kv/core';
import { setMarks, useMarks } from '../../state/namespace-marks';
import { offerToRemember } from '../../state/remembered';
import { Menu, visibleText, type MenuItem } from '../../ui';
import { ENVIRONMENT_LOOKS } from './environment-badge';

const ABOUT_PRODUCTION = 'Confirm turns red, and asks for the app lock if that is on';

type Props = { namespace: Namespace; visible: boolean; onClose: () => void };

export function LabelMenu({ namespace, ...menu }: Props) {
  const { environment: current, isGuessed } = useMarks()(namespace);

  const itemFor = (environment: Environment | null): MenuItem => ({
    label: environment ? ENVIRONMENT_LOOKS[environment].name : 'No label',
    description: environment === 'production' ? ABOUT_PRODUCTION : undefined,
    badge: environment === current ? (isGuessed && current ? 'Guessed' : 'Current') : undefined,
    onPress() {
      setMarks(namespace, { environment });
      offerToRemember();
    },
  });

  return (
    <Menu
      {...menu}
      title="Label"
      subtitle={visibleText(namespace.title)}
      items={[...ENVIRONMENTS, null].map(itemFor)}
    />
  );
}
