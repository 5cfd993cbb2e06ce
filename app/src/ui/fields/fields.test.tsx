import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SearchField, TextField } from '..';

const isAndroid = Platform.OS === 'android';
const propsOf = (label) => screen.getByLabelText(label).props;

test('stored text gets a keyboard that neither corrects nor learns, and a token stays masked', async () => {
  await render(
    <>
      <TextField label="Value" verbatim multiline />
      <SearchField label="Search" value="" onChangeText={() => {}} />
      <TextField label="Token" secure />
    </>,
  );

  const keyboardType = isAndroid ? 'visible-password' : 'ascii-capable';
  expect(propsOf('Value')).toMatchObject({ keyboardType, autoCorrect: false });
  expect(propsOf('Value').returnKeyType).toBe(isAndroid ? 'none' : undefined);
  expect(propsOf('Search')).toMatchObject({ keyboardType, enterKeyHint: 'search' });
  expect(propsOf('Token')).toMatchObject({ keyboardType: 'ascii-capable', secureTextEntry: true });
});
