import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import ListX from 'lucide-react-native/icons/list-x';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { Row, Section } from '../../ui';

const BENEFITS = [
  {
    icon: FileDown,
    title: 'Export and import',
    subtitle: 'Back up and restore in wrangler’s bulk format',
  },
  {
    icon: ListX,
    title: 'Change a whole prefix',
    subtitle: 'Delete it, rename it or set its expiration',
  },
  { icon: CopyPlus, title: 'Copy and sync', subtitle: 'Between namespaces, and across accounts' },
  {
    icon: MonitorSmartphone,
    title: 'All your devices',
    subtitle: 'One license code, and no account',
  },
];

export function ProBenefits() {
  return (
    <Section
      title="What Pro adds"
      footer="Browsing, searching, comparing and editing single keys stay free."
    >
      {BENEFITS.map((benefit) => (
        <Row key={benefit.title} {...benefit} />
      ))}
    </Section>
  );
}
