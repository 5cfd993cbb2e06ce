import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { Icon } from '../text/icon';
import { makeStyles } from '../theme/make-styles';
import { radius } from '../theme/tokens';

export function CheckMark({ checked }: { checked: boolean | 'mixed' }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={checked === 'mixed' ? Minus : Check} color="onAccent" size={16} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: theme.control,
  },
  checked: { backgroundColor: theme.accent, borderColor: theme.accent },
}));
