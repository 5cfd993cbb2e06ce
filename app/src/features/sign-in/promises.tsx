import Binary from 'lucide-react-native/icons/binary';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { Icon, Inline, Stack, Text } from '../../ui';

const PROMISES = [
  {
    icon: Eye,
    title: 'What you review is what happens',
    detail: 'Each write, overwrite and delete is shown first, with anything it would drop.',
  },
  {
    icon: Binary,
    title: 'Your bytes stay yours',
    detail: 'Nothing is trimmed or reformatted. An edit changes only what you changed.',
  },
  {
    icon: Lock,
    title: 'Your password stays with Cloudflare',
    detail: 'The app holds a token that you can withdraw there at any time.',
  },
];

export function Promises() {
  return (
    <Stack gap="lg">
      {PROMISES.map(({ icon, title, detail }) => (
        <Inline key={title} gap="md" style={{ alignItems: 'flex-start' }}>
          <Icon icon={icon} color="accent" />
          <Stack gap="none" grow>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </Stack>
        </Inline>
      ))}
    </Stack>
  );
}
